import { readFileSync } from 'node:fs';
import { expect, test } from '../fixtures';

test('quick buttons keep their position from green to over the limit', async ({ app }) => {
  await app.openScenario('active-green');
  const addButton = app.findByRole('button', 'Add entry');
  const expectedBox = await addButton.boundingBox();
  for (const totalText of [/^7\.0 \//, /^9\.5 \//]) {
    await app.tapButton(/^Log Beer/);
    await app.expectText(totalText);
    expect(await addButton.boundingBox()).toEqual(expectedBox);
  }
});

test('six quick buttons of at least 64 pt fit above the toast', async ({ app }) => {
  await app.openScenario('active-green');
  await app.tapButton(/^Log Water/);
  const { y, height } = await app.findByRole('button', 'Add entry').boundingBox();
  expect(height).toBeGreaterThanOrEqual(64);
  expect(y + height).toBeLessThan((await app.findByRole('button', 'Undo').boundingBox()).y);
});

test('a tap passes through the toast', async ({ app, page }) => {
  await app.openScenario('active-green');
  await app.tapButton(/^Log Water/);
  const { x, y, height } = await app.findText('Water logged · 250 ml').boundingBox();
  await page.mouse.click(x, y + height);
  await app.expectText('Edit water');
});

test('dragging a preset changes the button order', async ({ app, page }) => {
  await app.openScenario('active-green');
  await app.openScreen('More', /^Presets/);
  const { x, y } = await page.getByTestId('drag-handle').first().boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.clock.runFor(500);
  await page.mouse.move(x + 20, y + 110, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: / units$/ }).first()).toContainText('Wine');
});

test('tapping a bar shows its value', async ({ app, page }) => {
  await app.openScenario('active-green');
  await app.openScreen('Stats');
  await page
    .getByRole('slider')
    .first()
    .click({ position: { x: 45, y: 60 } });
  await app.expectText('Mon 11 Jan: 0.0 units');
});

test('History loads earlier months while scrolling through ten years', async ({ app, page }) => {
  await app.openScenario('ten-years');
  await app.openScreen('History');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(app.findText('Sep 2026')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('the shared card is a PNG 1080 px wide', async ({ app }) => {
  await app.openScenario('active-green');
  for (const name of ['Land', 'Save event', 'Share card']) await app.tapButton(name);
  const image = readFileSync(await (await app.downloadFile('Share')).path());
  expect([image.toString('ascii', 1, 4), image.readUInt32BE(16)]).toEqual(['PNG', 1080]);
});

test('the dev menu delivers a notification and taps its button', async ({ app, page }) => {
  await app.openScenario('active-green');
  await app.tapButton('Dev menu');
  await page.getByRole('button', { name: 'Deliver now' }).first().click();
  await app.tapButton('Water');
  await app.expectText(/^Delivered: Water logged/);
});
