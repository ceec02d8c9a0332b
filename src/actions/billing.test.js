import { buildCoPilot } from '../../dev/testing/builders';
import { createTestApp } from '../../dev/testing/createTestApp';
import { createSeededPresets } from '../domain/seedData';
import { billing as productionBilling } from '../services/billing';

async function createPaidApp() {
  const app = await createTestApp();
  await app.actions.purchaseUnlock();
  return app;
}

const addCoPilots = (app, count) =>
  Promise.all(Array.from({ length: count }, () => app.actions.saveCoPilot(buildCoPilot())));

test.each([
  ['a fourth co-pilot', (app) => addCoPilots(app, 4)],
  [
    'a ninth preset',
    (app) =>
      Promise.all(
        [6, 7, 8, 9].map(() =>
          app.actions.savePreset({ ...createSeededPresets('uk')[0], id: undefined }),
        ),
      ),
  ],
  ['a paid theme', (app) => app.actions.updateSettings({ theme: 'plum' })],
  ['a sticker', (app) => app.actions.logEntry({ type: 'note', name: 'Note', stickerId: 'party' })],
])('the free tier refuses %s', async (_, runAction) => {
  await expect(runAction(await createTestApp())).rejects.toMatchObject({ code: 'unlock_required' });
});

test.each([
  ['unreachable', true],
  ['free', false],
])('after a purchase, the answer %s leaves premium %s', async (status, expectedPremium) => {
  const app = await createPaidApp();
  app.services.billing.setStatus(status);
  await app.restartApp();
  await app.actions.refreshPaidStatus();
  expect(app.getState().premium).toBe(expectedPremium);
});

test('co-pilots beyond the cap stay editable after a lapse', async () => {
  const app = await createPaidApp();
  const coPilots = await addCoPilots(app, 4);
  app.services.billing.setStatus('free');
  await app.actions.refreshPaidStatus();
  await app.actions.saveCoPilot({ ...coPilots[3], name: 'Edited' });
  expect(app.getState().coPilots[3].name).toBe('Edited');
});

test('the production Billing never grants the unlock', async () => {
  const app = await createTestApp({ billing: productionBilling });
  expect([await app.actions.purchaseUnlock(), app.getState().premium]).toEqual([
    'unreachable',
    false,
  ]);
});
