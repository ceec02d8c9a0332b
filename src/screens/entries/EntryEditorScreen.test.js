import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getTimestampAt } from '../../../dev/testing/builders';
import {
  expectText,
  fillField,
  pressButtons,
  pressByRole,
  renderApp,
  runAndSettle,
} from '../../../dev/testing/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({ prepare: (testApp) => testApp.startEventWith() });
  await pressButtons('Add entry');
});

test('a typed volume is read in the chosen unit', async () => {
  await fillField('Volume', ' 33,5 ');
  await pressByRole('radio', 'cl');
  await pressButtons('Log drink');
  expect(app.getState().activeRecord.entries).toMatchObject([{ volumeMl: 335 }]);
});

test('an ambiguous volume gets a message and stays in its field', async () => {
  await fillField('Volume', '1,000');
  await pressButtons('Log drink');
  await expectText(/could mean 1000 or 1\./);
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('1,000');
});

test('a cocktail counts its shots', async () => {
  await pressByRole('radio', 'Cocktail');
  await pressButtons('Increase: Shots of spirit');
  await expectText('3.0 units');
});

test('a time before the start offers to move the start', async () => {
  await pressByRole('radio', '30 min ago');
  await pressButtons('Log drink', 'Move the start back and save');
  expect(app.getState().activeRecord.event.startedAt).toBe(getTimestampAt(-30));
});

test('the native picker sets the time', async () => {
  await pressByRole('radio', 'Other');
  await pressButtons(/^When, time/);
  await runAndSettle(() =>
    screen
      .UNSAFE_getByType('DateTimePicker')
      .props.onValueChange({}, new Date(2027, 0, 15, 18, 40)),
  );
  if (Platform.OS === 'ios') await pressButtons('Done');
  await expectText('18:40');
});

test('leaving an edited form asks first', async () => {
  await fillField('Name', 'Stout');
  await pressButtons('Back');
  await expectText('Discard your changes?');
});

test('discarding the form deletes its photo', async () => {
  await pressByRole('radio', 'Photo');
  await pressButtons('Library');
  expect(app.services.photoStore.photos.size).toBe(1);
  await pressButtons('Back', 'Discard');
  await waitFor(() => expect(app.services.photoStore.photos.size).toBe(0));
});

test('a denied camera is hidden with an explanation', async () => {
  await pressByRole('radio', 'Photo');
  app.services.photoPicker.isCameraAllowed = false;
  await pressButtons('Camera');
  await expectText(/^The camera is hidden/);
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});
