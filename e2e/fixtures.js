import { expect, test as baseTest } from '@playwright/test';

const START_TIME = new Date('2027-01-15T21:00:00Z');

export async function setSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function createDriver(page) {
  const findByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const findText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const tapButton = (name) => findByRole('button', name).click();

  return {
    page,
    findByRole,
    findText,
    tapButton,
    chooseOption: (name) => findByRole('radio', name).click(),
    fillField: (name, text) => findByRole('textbox', name).fill(text),
    expectText: (text) => expect(findText(text)).toBeVisible(),
    advanceMinutes: (minutes) => page.clock.fastForward(minutes * 60_000),

    async openScenario(name) {
      await page.goto(`/?scenario=${name}`);
      await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
    },
    async openScreen(tabName, ...buttonNames) {
      await findByRole('tab', tabName).click();
      for (const name of buttonNames) await tapButton(name);
    },
    async chooseFile(buttonName, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapButton(buttonName),
      ]);
      await chooser.setFiles(file);
    },
    async downloadFile(buttonName) {
      const [download] = await Promise.all([page.waitForEvent('download'), tapButton(buttonName)]);
      return download;
    },
  };
}

/** Every test also fails on a console error, or on a request that leaves this machine. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const isLocal = [baseURL, 'blob:', 'data:', 'http://127.0.0.1:8787'].some((prefix) =>
        request.url().startsWith(prefix),
      );
      if (!isLocal) problems.push(`Request to ${request.url()}`);
    });
    await page.clock.install({ time: START_TIME });
    await setSafeArea(page, { top: 47, bottom: 34 });

    await runTest({ ...createDriver(page), problems });
    expect(problems).toEqual([]);
  },
});

export { expect };
