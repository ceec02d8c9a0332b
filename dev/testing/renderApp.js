import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { TAB_ROLE } from '../../src/navigation/FloatingTabBar';
import { createTestApp } from './createTestApp';

const ANIMATION_MS = 300;

let currentApp;

/** Runs `operation`, then the background work and animations that it starts. */
export async function runAndSettle(operation) {
  await act(async () => {
    await operation?.();
    await currentApp.actions.waitUntilIdle();
  });
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
}

/** Renders the real App on fakes. `prepare(app)` runs before the first render. */
export async function renderApp({ prepare, ...options } = {}) {
  currentApp = await createTestApp(options);
  await prepare?.(currentApp);
  await renderAsync(<App services={currentApp.services} runtime={currentApp} />);
  await runAndSettle();
  return currentApp;
}

export async function pressByRole(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
  await runAndSettle();
}

export async function pressButtons(...names) {
  for (const name of names) await pressByRole('button', name);
}

export async function openScreen(tabName, ...buttonNames) {
  await pressByRole(TAB_ROLE, tabName);
  await pressButtons(...buttonNames);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await runAndSettle();
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Jest has no layout engine, so this reports a size to every view that asks for one. */
export async function emitLayout() {
  const layoutEvent = {
    nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 720 } },
    persist: jest.fn(),
  };
  await runAndSettle(() =>
    screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout).forEach(
      (node) => node.props.onLayout(layoutEvent),
    ),
  );
}
