import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

async function openSixMonths(app) {
  await app.openScenario('six-months');
  await app.expectText(/^Earned/);
  await app.advanceMinutes(1);
}

test('empty tabs', async ({ app }) => {
  await app.openScenario('empty-history');
  for (const tabName of ['History', 'Stats']) {
    await app.openScreen(tabName);
    await captureScreen(app, `${tabName.toLowerCase()}-empty`);
  }
});

test('History and an event', async ({ app, page }) => {
  await openSixMonths(app);
  await captureScreen(app, 'now-idle');
  await app.openScreen('History');
  await captureScreen(app, 'history');
  await app.fillField('Search by title', 'zzz');
  await captureScreen(app, 'history-no-match');
  await app.tapButton('Clear search');
  await page
    .getByRole('button', { name: /Cover photo/ })
    .first()
    .click();
  await captureScreen(app, 'event-cover');
  await app.tapButton(/^Cover photo/);
  await captureScreen(app, 'event-photo');
  await app.tapButton('Back');
  await app.tapButton('Edit event');
  await captureScreen(app, 'event-editor');
  await app.tapButton('Back');
  await app.tapButton('Share card');
  await captureScreen(app, 'share-card');
  await (await app.downloadFile('Share')).saveAs('screenshots/card-image.png');
  for (const name of ['Title', 'Units', 'Photo', 'Ratings']) {
    await app.findByRole('checkbox', name).click();
  }
  await captureScreen(app, 'share-card-minimal');
});

test('Stats', async ({ app }) => {
  await openSixMonths(app);
  await app.openScreen('Stats');
  for (const range of ['Week', 'Month', 'Year']) {
    await app.chooseOption(range);
    await app.tapButton(`Previous ${range.toLowerCase()}`);
    await captureScreen(app, `stats-${range.toLowerCase()}`);
  }
  await app.tapButton(/December: [1-9]/);
  await captureScreen(app, 'stats-day');
});

test('activities', async ({ app }) => {
  await openSixMonths(app);
  await app.tapButton(/^Hydration today/);
  await app.tapButton('Log 750 ml of water');
  await app.tapButton('Log 500 ml of water');
  await app.expectText('1,250 ml');
  await app.advanceMinutes(1);
  await captureScreen(app, 'hydration');
  await app.tapButton('Back');
  await app.openScreen('More', 'Achievements');
  await captureScreen(app, 'achievements');
  await app.tapButton('Back');
  await app.tapButton('Sober challenge');
  await captureScreen(app, 'challenge-new');
  await app.tapButton('Start challenge');
  await app.expectText('Running');
  await app.advanceMinutes(4 * 24 * 60);
  await captureScreen(app, 'challenge-running');
  await app.advanceMinutes(4 * 24 * 60);
  await captureScreen(app, 'challenge-won');
  await app.tapButton('Start again');
  await app.tapButton('Back');
  await app.openScreen('Tools', 'Log this drink');
  await app.openScreen('More', 'Sober challenge');
  await app.advanceMinutes(1);
  await captureScreen(app, 'challenge-broken');
});

test('storage failures', async ({ app, page }) => {
  await app.openScenario('active-green');
  await page.evaluate(
    () =>
      (globalThis.devServices.keyValueStore.setItem = () => Promise.reject(new Error('disk full'))),
  );
  await app.tapButton(/^Log Beer/);
  await captureScreen(app, 'error-write');
  await page.evaluate(
    () => (globalThis.devServices.keyValueStore.multiGet = () => new Promise(() => {})),
  );
  await app.openScreen('Stats');
  await captureScreen(app, 'stats-loading');
  await page.evaluate(
    () =>
      (globalThis.devServices.keyValueStore.multiGet = () =>
        Promise.reject(new Error('I/O error'))),
  );
  await app.openScreen('History');
  await captureScreen(app, 'error-read');
  expect(app.problems.splice(0).filter((problem) => !problem.includes('Storage error'))).toEqual(
    [],
  );
});

test('damaged data', async ({ app, page }) => {
  async function reloadWithValue(key, text) {
    await page.evaluate(
      (pair) => globalThis.devServices.keyValueStore.setItem(...pair),
      [key, text],
    );
    await page.reload();
  }

  await openSixMonths(app);
  await page.evaluate(() => globalThis.devServices.photoStore.deleteAllPhotos());
  await reloadWithValue('coPilots', '{"cut');
  await app.expectText('1 saved item can’t be opened');
  await captureScreen(app, 'error-damaged-record');
  await app.openScreen('History', /missing from this phone/);
  await captureScreen(app, 'error-missing-photo');
  await page.evaluate(() => delete globalThis.devServices.photoStore.getPhotoUri);
  await app.tapButton('Share card');
  await captureScreen(app, 'error-boundary');
  await reloadWithValue('formatVersion', '2');
  await app.expectText('Purrpace couldn’t open');
  await captureScreen(app, 'error-launch');
  expect(
    app.problems.splice(0).filter((problem) => !/Storage error|getPhotoUri/.test(problem)),
  ).toEqual([]);
});
