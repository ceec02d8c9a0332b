import { expectText, openScreen, renderApp } from '../../../dev/testing/renderApp';
import { createSeededPresets } from '../../domain/seedData';

async function fillFreePresets({ actions }) {
  for (const name of ['Six', 'Seven', 'Eight']) {
    await actions.savePreset({ ...createSeededPresets('uk')[0], id: undefined, name });
  }
}

test('acceptance check 11: free-tier cap', async () => {
  const app = await renderApp({ prepare: fillFreePresets });
  await openScreen('More', /Presets/, 'Add preset');
  await expectText(/^The free version holds 8 presets/);
  expect(app.getState().presets).toHaveLength(8);
});

test('the arrow buttons reorder presets', async () => {
  const app = await renderApp();
  await openScreen('More', /Presets/, 'Reorder', 'Move Wine up');
  expect(app.getState().presets.slice(0, 2)).toMatchObject([
    { name: 'Wine', order: 0 },
    { name: 'Beer', order: 1 },
  ]);
});
