import { expectText, pressButtons, pressByRole, renderApp } from '../../../dev/testing/renderApp';

test('the chosen standard sets the seeded servings', async () => {
  const app = await renderApp({ scenario: 'fresh-install' });
  await pressByRole('radio', /US standard drinks/);
  await pressButtons('Continue', 'Continue', 'Continue', 'Get started');
  await expectText('No events yet');
  expect(app.getState().presets[0]).toMatchObject({ name: 'Beer', volumeMl: 355 });
});

test.each([
  ['denied', /only inside the app/],
  ['granted', 'Keep reminders on time'],
])('the answer %s to the permission request shows %s', async (promptAnswer, expectedText) => {
  await renderApp({
    scenario: 'fresh-install',
    systemSettings: { needsExactAlarmPermission: true },
    prepare: ({ services }) =>
      Object.assign(services.notifier, { permission: 'unknown', promptAnswer }),
  });
  await pressButtons('Continue', 'Continue', 'Continue', 'Allow notifications');
  await expectText(expectedText);
});
