import { AxeBuilder } from '@axe-core/playwright';
import { expect, setSafeArea } from '../fixtures';

const PHONE = {
  name: '390',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  name: '320',
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const MIN_TARGET_SIZE = 48;
const TARGET_SELECTOR =
  ':is([role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, textarea):not([data-testid=dev-menu]):visible';

async function waitForLayout(page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 12; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function checkAccessibility(page, label) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[data-testid=dev-menu]')
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)} ${failureSummary}`,
      ),
    );
  expect.soft(findings, `axe findings on ${label}`).toEqual([]);
}

async function checkTargetSizes(page, label) {
  const targets = await page.locator(TARGET_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      size: Math.min(element.offsetWidth, element.offsetHeight),
    })),
  );
  expect
    .soft(
      targets.filter(({ size }) => size < MIN_TARGET_SIZE),
      `small targets on ${label}`,
    )
    .toEqual([]);
}

function measureHiddenHeight(page) {
  return page.locator('div:visible').evaluateAll((elements) => {
    const scrollers = elements.filter(
      (element) =>
        !element.closest('[aria-hidden=true]') &&
        window.getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function saveScreenshot(page, name, { device, colorScheme }) {
  await page.setViewportSize(device.viewport);
  await setSafeArea(page, device.insets);
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  await page.screenshot({
    path: `screenshots/${device.name}-${colorScheme}/${name}.png`,
    style: '[data-testid=dev-menu], .__expo_fast_refresh { display: none !important }',
  });
}

/** Saves the screen on both phones in both modes, and at full length if it scrolls, and audits it. */
export async function captureScreen({ page }, name) {
  for (const colorScheme of ['dark', 'light']) {
    await saveScreenshot(page, name, { device: PHONE, colorScheme });
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
  await checkTargetSizes(page, name);

  const hiddenHeight = Math.min(await measureHiddenHeight(page), 900);
  if (hiddenHeight > 60) {
    const device = { ...PHONE, name: 'full', viewport: { width: 390, height: 844 + hiddenHeight } };
    await saveScreenshot(page, name, { device, colorScheme: 'light' });
  }
  for (const colorScheme of ['dark', 'light']) {
    await saveScreenshot(page, name, { device: SMALL_PHONE, colorScheme });
  }
  await page.setViewportSize(PHONE.viewport);
  await setSafeArea(page, PHONE.insets);
  await waitForLayout(page);
}
