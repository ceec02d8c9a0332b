import {
  expectText,
  fillField,
  openScreen,
  pressButtons,
  pressByRole,
  renderApp,
  runAndSettle,
} from '../../../dev/testing/renderApp';

test('acceptance check 5: unit calculator', async () => {
  await renderApp();
  await openScreen('Tools');
  await pressByRole('radio', '1 pint');
  await fillField('Volume', '175');
  await fillField('Strength (% ABV)', '12%');
  for (const text of ['16.6 g', '2.1', '1.2']) await expectText(text);
});

test('the calculator reads US proof as twice the ABV', async () => {
  await renderApp();
  await openScreen('Tools');
  await pressByRole('radio', 'US proof');
  await fillField('Strength (US proof)', '80');
  await expectText('175 ml · 40%');
});

test('the coin shows the wait beside Alcohol when the light is red', async () => {
  const app = await renderApp({ scenario: 'active-red' });
  app.services.random.getInteger = (min) => min;
  await openScreen('Tools');
  await pressByRole('radio', 'Coin flip');
  await pressButtons('Flip the coin');
  await runAndSettle(() => app.advanceMinutes(1));
  await expectText('Red light: wait 1 h');
});

test('the dice show the total of the random values', async () => {
  const app = await renderApp();
  app.services.random.getInteger = jest.fn().mockReturnValueOnce(2).mockReturnValueOnce(5);
  await openScreen('Tools');
  await pressByRole('radio', 'Dice');
  await pressButtons('Roll');
  await runAndSettle(() => app.advanceMinutes(1));
  await expectText('Total 7');
});
