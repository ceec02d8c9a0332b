import { createFakeBilling } from '../../../dev/billing.fake';
import { expectText, openScreen, renderApp } from '../../../dev/testing/renderApp';

test('acceptance check 10: delete all data', async () => {
  await renderApp({
    scenario: 'active-green',
    prepare: ({ actions }) => actions.endEvent('sample-event'),
  });
  await openScreen('Stats');
  await openScreen('History');
  await expectText('Friday pub');
  await openScreen('More', 'Settings', 'Delete all data', 'Delete everything');
  await openScreen('History');
  await expectText('No history yet');
  await openScreen('Stats');
  await expectText('Log an event to see charts');
});

test.each([
  ['free', 'Unlock', 'It’s all yours'],
  ['cancelling', 'Unlock', 'Purchase cancelled'],
  ['unreachable', 'Unlock', 'The store can’t be reached'],
  ['free', 'Restore purchase', 'Nothing to restore'],
])('with billing %s, %s shows "%s"', async (status, buttonName, expectedText) => {
  await renderApp({ billing: createFakeBilling(status) });
  await openScreen('More', 'Settings', /Purrpace Plus/, buttonName);
  await expectText(expectedText);
});
