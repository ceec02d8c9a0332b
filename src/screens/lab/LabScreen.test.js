import { screen } from '@testing-library/react-native';
import { BEER } from '../../../dev/testing/builders';
import {
  expectText,
  fillField,
  openScreen,
  pressButtons,
  pressByRole,
  renderApp,
} from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await renderApp({ prepare: (app) => app.logEntries(BEER, BEER) });
  await openScreen('More', 'Lab');
  await pressByRole('switch', /Blood alcohol estimate/);
});

test('the estimate cannot be switched on without a weight', async () => {
  await pressButtons('Save');
  await expectText('Enter a weight between 30 and 300 kg');
});

test('Now shows the estimate with its disclaimer', async () => {
  await fillField('Body weight', '80');
  await pressByRole('radio', 'Typical man');
  await pressButtons('Save', 'Back');
  await openScreen('Now');
  expect(await screen.findByRole('button', { name: 'BAC 0.073%' })).toHaveTextContent(
    /estimate, not for driving decisions/,
  );
});
