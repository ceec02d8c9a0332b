import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('onboarding', async ({ app, page }) => {
  await app.openScenario('fresh-install');
  for (const name of ['units', 'tone', 'theme']) {
    await captureScreen(app, `onboarding-${name}`);
    await app.tapButton('Continue');
  }
  await captureScreen(app, 'onboarding-notifications');
  await page.evaluate(() => (globalThis.devServices.notifier.promptAnswer = 'denied'));
  await app.tapButton('Allow notifications');
  await captureScreen(app, 'onboarding-denied');
  await app.tapButton('Get started');
  await app.expectText('No events yet');
  await captureScreen(app, 'now-empty');
});

test('starting and landing', async ({ app }) => {
  await app.openScenario('empty-history');
  await app.tapButton('Start event');
  for (let count = 0; count <= 3; count += 1) await app.tapButton(/^Increase/);
  await app.tapButton(/^Planned end/);
  await captureScreen(app, 'start-time-picker');
  await app.tapButton('Done');
  await captureScreen(app, 'start-sheet');
  await app.tapButton('Start');
  await app.tapButton(/^Log Beer/);
  await captureScreen(app, 'now-toast');
  await app.advanceMinutes(110);
  await app.tapButton(/^Log Wine/);
  await app.expectText('Wine logged · 2.1 units');
  await app.advanceMinutes(80);
  await app.tapButton(/^Log Wine/);
  await captureScreen(app, 'now-alert');
  await app.tapButton('Dismiss');
  await app.advanceMinutes(60);
  await app.tapButton('Land');
  await captureScreen(app, 'summary-celebration');
  await app.advanceMinutes(1);
  await app.chooseOption('Fun: 5 stars');
  await app.chooseOption('Company: 4 stars');
  await captureScreen(app, 'summary');
  await app.tapButton('Save event');
  await captureScreen(app, 'event-detail');
  await app.tapButton('Back');
  await app.advanceMinutes(600);
  await captureScreen(app, 'now-morning');
});

for (const scenario of ['active-green', 'active-yellow', 'active-red', 'over-limit', 'inactive']) {
  test(`Now, ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await captureScreen(app, `now-${scenario}`);
  });
}

test('entries', async ({ app, page }) => {
  await app.openScenario('active-green');
  await page.evaluate(() => (globalThis.devServices.photoPicker.isCameraDenied = async () => true));
  await app.tapButton('Add entry');
  await captureScreen(app, 'entry-drink');
  await app.fillField('Volume', '1,000');
  await app.tapButton('Log drink');
  await captureScreen(app, 'entry-invalid');
  for (const option of ['Cocktail', 'Water', 'Food', 'Note', 'Photo', 'Transport']) {
    await app.chooseOption(option);
    await captureScreen(app, `entry-${option.toLowerCase()}`);
  }
  await app.tapButton('Back');
  await captureScreen(app, 'entry-discard');
});

test('editing the active event', async ({ app }) => {
  await app.openScenario('active-green');
  await app.tapButton('Edit title and times');
  await captureScreen(app, 'event-editor-active');
});

test('notifications denied', async ({ app, page }) => {
  await app.openScenario('active-yellow');
  await page.evaluate(() => globalThis.devServices.notifier.setPermission('denied'));
  await app.tapButton(/^Log Water/);
  await app.expectText('Notifications are off');
  await app.advanceMinutes(29);
  await app.expectText('Pace check. Anything to log?');
  await captureScreen(app, 'now-banner');
});

test('long text', async ({ app }) => {
  const longName = 'Bartholomew and Wilhelmina’s fortieth wedding anniversary';
  await app.openScenario('empty-history');
  await app.openScreen('More', /^Presets/, 'Add preset');
  await app.fillField('Name', 'Imperial barrel-aged chocolate and hazelnut stout');
  await app.tapButton('Save');
  await app.tapButton('Reorder');
  await captureScreen(app, 'long-presets');
  await app.tapButton('Back');
  await app.openScreen('Now', 'Start event');
  await app.fillField('Title', longName);
  await app.tapButton('Start');
  for (let count = 0; count < 12; count += 1) await app.tapButton(/^Log Imperial/);
  await captureScreen(app, 'long-now');
  await app.advanceMinutes(200);
  await app.tapButton('Land');
  await app.fillField('Notes', `${longName}. `.repeat(8));
  await app.tapButton('Save event');
  await app.expectText('Event');
  await app.advanceMinutes(1);
  await captureScreen(app, 'long-event-detail');
  await app.tapButton('Share card');
  await captureScreen(app, 'long-share-card');
});
