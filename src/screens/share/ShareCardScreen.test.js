import { screen, within } from '@testing-library/react-native';
import {
  emitLayout,
  openScreen,
  pressButtons,
  pressByRole,
  renderApp,
} from '../../../dev/testing/renderApp';

async function endEventWithReview({ actions }) {
  await actions.endEvent('sample-event');
  await actions.updateEvent('sample-event', {
    notes: 'Private joke',
    coverUri: await actions.pickPhoto('library'),
  });
}

test('acceptance check 7: share card', async () => {
  const app = await renderApp({ scenario: 'active-green', prepare: endEventWithReview });
  await openScreen('History', /Friday pub/, 'Share card');
  await emitLayout();
  const card = within(screen.getByTestId('share-card'));
  const listPrivateParts = () => [
    ...card.queryAllByText(/Private joke/),
    ...card.queryAllByLabelText('Cover photo'),
  ];
  expect(listPrivateParts()).toHaveLength(2);

  await pressByRole('checkbox', 'Notes');
  await pressByRole('checkbox', 'Photo');
  await pressButtons('Share');
  expect(listPrivateParts()).toHaveLength(0);
  expect(app.services.files.sharedUris).toEqual(['file:///card-1080x2160.png']);
});
