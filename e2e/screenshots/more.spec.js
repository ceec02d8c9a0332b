import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('Tools and Lab', async ({ app, page }) => {
  await app.openScenario('active-red');
  await app.openScreen('Tools');
  await captureScreen(app, 'tools-calculator');
  await app.chooseOption('Dice');
  await app.tapButton('Roll');
  await captureScreen(app, 'tools-dice');
  for (let count = 0; count < 4; count += 1) await app.tapButton(/^Increase/);
  for (const sides of ['4', '8', '10', '12', '20']) {
    await page.getByLabel('Sides').selectOption(sides);
    await app.tapButton('Roll');
    await captureScreen(app, `tools-dice-${sides}`);
  }
  await app.chooseOption('Coin flip');
  await captureScreen(app, 'tools-coin');
  await page.evaluate(() => (globalThis.devServices.random.getInteger = (min) => min));
  await app.tapButton('Flip the coin');
  await captureScreen(app, 'tools-coin-alcohol');
  await app.openScreen('More', 'Lab');
  await captureScreen(app, 'lab-off');
  await page.getByRole('switch').click();
  await app.fillField('Body weight', '80');
  await app.tapButton('Save');
  await captureScreen(app, 'lab-on');
});

test('co-pilots and presets', async ({ app }) => {
  await app.openScenario('empty-history');
  await app.openScreen('More');
  await captureScreen(app, 'more');
  await app.tapButton(/^Presets/);
  await captureScreen(app, 'presets');
  await app.tapButton(/^Wine/);
  await captureScreen(app, 'preset-editor');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.tapButton(/^Co-pilots/);
  await captureScreen(app, 'co-pilots');
  await app.tapButton('Duplicate Pub night');
  await captureScreen(app, 'co-pilot-editor');
  await app.tapButton(/^Reminder 1/);
  await app
    .findByRole('button', 'Remove reminder')
    .evaluate((element) => element.scrollIntoView(false));
  await captureScreen(app, 'co-pilot-reminder');
  await app.tapButton(/^Nearing your limit/);
  await app.findText(/^Each alert/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'co-pilot-alert');
});

test('webhooks', async ({ app, page }) => {
  await app.openScenario('empty-history');
  await page.evaluate(() => globalThis.devServices.network.setOnline(false));
  await app.openScreen('More', /^Webhooks/);
  await captureScreen(app, 'webhooks-empty');
  await app.tapButton('Add webhook');
  await app.fillField('URL', 'https://stand-in.test/secret-topic');
  await app.fillField('Name', 'Sam');
  await captureScreen(app, 'webhook-editor');
  await app.tapButton(/^Change the message/);
  await app.tapButton('Send test');
  await captureScreen(app, 'webhook-test');
  await app.tapButton('Save');
  await captureScreen(app, 'webhooks');
  await app.tapButton('Open co-pilots');
  await app.tapButton('Duplicate Just the one');
  await app.tapButton(/^Nearing your limit/);
  await app.findByRole('checkbox', 'Sam').click();
  await app.tapButton('Save');
  await app.expectText('1 of 3 used');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.openScreen('Now', 'Start event');
  await page.getByLabel('Co-pilot').selectOption({ index: 0 });
  await app.tapButton('Start');
  await app.tapButton(/^Log Beer/);
  await app.tapButton('Dismiss');
  await app.advanceMinutes(1);
  await app.findText('Timeline').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(app, 'webhook-queued');
  await page.evaluate(() => {
    globalThis.devServices.httpClient.sendRequest = async () => ({ status: 500 });
    globalThis.devServices.network.setOnline(true);
  });
  await expect(async () => {
    await app.advanceMinutes(5);
    await expect(app.findText('Sam: failed (500)')).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureScreen(app, 'webhook-failed');
});

test('Settings and the unlock', async ({ app, page }) => {
  await app.openScenario('active-green');
  await app.openScreen('More', 'Settings');
  await captureScreen(app, 'settings');
  await app.tapButton(/^Theme/);
  await app.chooseOption('Plum, locked');
  await captureScreen(app, 'theme-preview');
  await app.tapButton('Unlock Plum');
  await captureScreen(app, 'unlock');
  await page.evaluate(() => {
    globalThis.devServices.billing.restore = () =>
      new Promise((resolve) => (globalThis.finishRestore = resolve));
  });
  await app.tapButton('Restore purchase');
  await captureScreen(app, 'unlock-pending');
  await page.evaluate(() => globalThis.finishRestore('free'));
  await captureScreen(app, 'unlock-nothing-to-restore');
  for (const status of ['unreachable', 'cancelling', 'free']) {
    await page.evaluate(
      (nextStatus) => globalThis.devServices.billing.setStatus(nextStatus),
      status,
    );
    await app.tapButton('Unlock');
    await captureScreen(app, `unlock-from-${status}`);
  }
  await app.tapButton('Done');
  for (const theme of ['Sky', 'Lagoon', 'Tuxedo', 'Blossom']) {
    await app.chooseOption(theme);
    await captureScreen(app, `theme-${theme.toLowerCase()}`);
  }
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.openScreen('Now', 'Add entry');
  await app.chooseOption('Note');
  await app.chooseOption('Party cat');
  await captureScreen(app, 'entry-stickers');
});

test('backups and information', async ({ app }) => {
  await app.openScenario('six-months');
  await app.openScreen('More', 'Settings', 'Export data');
  await app.advanceMinutes(1);
  await captureScreen(app, 'data-export');
  const backupPath = await (await app.downloadFile('Export')).path();
  await app.expectText('Backup made');
  await app.tapButton('Back');
  await app.tapButton('Import data');
  await app.chooseFile('Choose a file', 'package.json');
  await captureScreen(app, 'data-import-error');
  await app.chooseFile('Choose a file', backupPath);
  await app.expectText('Ready to import');
  await captureScreen(app, 'data-import-preview');
  await app.tapButton('Import');
  await app.expectText('Import complete');
  await captureScreen(app, 'data-import-done');
  await app.tapButton('Done');
  await app.tapButton('About');
  await captureScreen(app, 'about');
  await app.tapButton('Safety and support');
  await captureScreen(app, 'about-safety');
});
