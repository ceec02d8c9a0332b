import { expectText, fillField, pressButtons, renderApp } from '../../../dev/testing/renderApp';

test('acceptance check 9: sober challenge', async () => {
  await renderApp();
  await pressButtons(/Sober challenge/, 'Start challenge');
  await expectText('Running');
  await pressButtons('Back', /Log single drink/);
  await fillField('Strength (% ABV)', '4');
  await pressButtons('Log drink', /Sober challenge/);
  await expectText('Broken');
});
