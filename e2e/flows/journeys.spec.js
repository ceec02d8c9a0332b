import { startWebhookServer } from '../../dev/webhookServer/startWebhookServer';
import { expect, test } from '../fixtures';

async function completeOnboarding(app, standardName) {
  await app.openScenario('fresh-install');
  await app.chooseOption(standardName);
  for (const name of ['Continue', 'Continue', 'Continue', 'Allow notifications']) {
    await app.tapButton(name);
  }
  await app.expectText('No events yet');
}

test('a pub night, from first launch to History after a restart', async ({ app, page }) => {
  await completeOnboarding(app, /^UK units/);
  await app.tapButton('Start event');
  await app.tapButton('Start');
  await app.tapButton(/^Log Beer/);
  await app.tapButton(/^Log Beer/);
  await app.expectText('Red · Take a break');
  await app.tapButton(/^Log Spirit/);
  await app.expectText('Spirit logged · 1.0 units');
  await app.tapButton('Undo');
  await app.expectText('4.9 / 3.0');

  await page.reload();
  await app.expectText('Red · Take a break');
  await app.advanceMinutes(80);
  await app.expectText('On pace');
  await app.tapButton('Land');
  await app.expectText('Within your limit · +50 XP');
  await app.chooseOption('Fun: 4 stars');
  await app.fillField('Notes', 'Won the quiz');
  await app.tapButton('Save event');
  await app.expectText('How it was');

  await page.reload();
  await app.openScreen('History', /Friday evening/);
  await app.expectText('Won the quiz');
});

test('a wedding in fl oz, with a new co-pilot that alerts a friend', async ({ app, page }) => {
  const server = await startWebhookServer({ port: 8787 });
  page.on('close', server.close);
  await completeOnboarding(app, /^US standard/);
  await app.tapButton('Start event');
  await app.fillField('Title', 'Jo & Sam’s "wedding"');
  await page.getByLabel('Co-pilot').selectOption('new');
  await app.fillField('Name', 'Wedding');
  await app.tapButton(/^Nearing your limit/);
  await app.tapButton('Message a friend too');
  await app.fillField('URL', 'https://stand-in.test/topic');
  await app.tapButton('Send test');
  await app.expectText('Test sent');
  await app.tapButton('Save');
  await expect(app.findByRole('checkbox', 'ntfy')).toBeChecked();
  await app.tapButton('Save');

  await app.expectText('Wedding');
  await app.tapButton('Start');
  for (let count = 0; count < 4; count += 1) await app.tapButton(/^Log Beer/);
  await app.expectText('12 fl oz · 5% · 1.0 US drinks');
  await app.expectText('Nearing your limit');
  await expect
    .poll(() => server.requests[1]?.body)
    .toMatch(/^Jo & Sam’s "wedding", .* So far 4\.0 US drinks/);
});

test('a sober month', async ({ app, page }) => {
  await completeOnboarding(app, /^Grams/);
  await app.tapButton(/^Sober challenge/);
  await app.chooseOption('30 days');
  await app.tapButton('Start challenge');
  await app.expectText('Running');

  await page.clock.setSystemTime(new Date('2027-02-15T09:00:00Z'));
  await page.reload();
  await app.expectText('Best so far: 30 days');
  await app.tapButton(/^Sober challenge/);
  await app.expectText('Won');
});
