// These tests send through the real axios adapter to the local stand-in server.

import { createFakeClock } from '../../../dev/clock.fake';
import { DEFAULT_FAKE_TIME } from '../../../dev/createFakeServices';
import { BEER, buildAlert, buildWebhook, WATER } from '../../../dev/testing/builders';
import { createTestApp, failStorageCalls } from '../../../dev/testing/createTestApp';
import { routeToWebhookServer, STAND_IN_ORIGIN } from '../../../dev/webhookServer/route';
import { startWebhookServer } from '../../../dev/webhookServer/startWebhookServer';
import { getWebhookStatus } from '../../lib/webhookText';
import { createHttpClient } from '../../services/httpClient';

let app;
let server;

const getStatusLabel = () =>
  getWebhookStatus(app.getState().webhooks[0], app.getState().webhookDeliveries).label;
const passUndoWindow = () => app.advanceMinutes(5 / 60);

async function startLinkedEvent(queries = [''], alert = buildAlert('near_limit', 80)) {
  const webhookIds = [];
  for (const query of queries) {
    webhookIds.push(
      (await app.actions.saveWebhook(buildWebhook({ url: `${STAND_IN_ORIGIN}/hook${query}` }))).id,
    );
  }
  return app.startEventWith({ limitUnits: 5, tone: 'shaming', alerts: [{ ...alert, webhookIds }] });
}

async function sendAlert(query) {
  await startLinkedEvent([query]);
  await app.logEntries(BEER, BEER);
  await passUndoWindow();
}

async function waitUntil(isDone) {
  while (!isDone()) await new Promise(setImmediate);
}

beforeEach(async () => {
  server = await startWebhookServer();
  const fakeClock = createFakeClock(DEFAULT_FAKE_TIME);
  app = await createTestApp({
    clock: fakeClock,
    httpClient: routeToWebhookServer(createHttpClient(fakeClock), server.port),
  });
  app.actions.startLifecycle();
});

afterEach(() => server.close());

test('acceptance check 4: near-limit alert', async () => {
  await startLinkedEvent();
  await app.logEntries(BEER, { ...BEER, volumeMl: 311 });
  expect(app.getState().banners).toMatchObject([
    { title: expect.stringContaining('Nearing your limit') },
  ]);
  await app.logEntries({ ...BEER, volumeMl: 100 });
  await app.advanceMinutes(30);
  expect(app.getState().activeRecord.event.firedAlertIds).toEqual(['near_limit']);
  expect(server.requests).toMatchObject([
    { method: 'POST', body: '80% of the drink limit has been reached.' },
  ]);
});

test('acceptance check 8: offline webhook', async () => {
  app.services.network.setOnline(false);
  await sendAlert('');
  expect(app.getState().banners).toHaveLength(1);
  await app.advanceMinutes(60);
  expect([getStatusLabel(), server.requests.length]).toEqual(['queued', 0]);
  app.services.network.setOnline(true);
  await app.actions.waitUntilIdle();
  expect([getStatusLabel(), server.requests.length]).toEqual(['200', 1]);
});

test.each([
  [204, '204', 1],
  [302, 'failed (302)', 4],
  [404, 'failed (404)', 4],
  [500, 'failed (500)', 4],
])('status %i ends as "%s" after %i requests', async (status, expectedLabel, expectedCount) => {
  await sendAlert(`?status=${status}`);
  await app.advanceMinutes(60);
  expect([getStatusLabel(), server.requests.length]).toEqual([expectedLabel, expectedCount]);
});

test.each([
  ['?status=500', [0, 1, 6, 21]],
  ['?status=429&retryAfter=600', [0, 10, 20, 35]],
])('%s is attempted at minutes %j', async (query, expectedMinutes) => {
  await sendAlert(query);
  const attemptMinutes = [];
  for (let minute = 0; minute < 40; minute += 1) {
    if (server.requests.length > attemptMinutes.length) attemptMinutes.push(minute);
    await app.advanceMinutes(1);
  }
  expect(attemptMinutes).toEqual(expectedMinutes);
});

test('every attempt carries the same Idempotency-Key', async () => {
  await sendAlert('?status=500');
  await app.advanceMinutes(1);
  const { id } = app.getState().webhookDeliveries[0];
  expect(server.requests.map(({ headers }) => headers['idempotency-key'])).toEqual([id, id]);
});

test('Retry sends a failed delivery again', async () => {
  await sendAlert('?status=500');
  await app.advanceMinutes(30);
  await app.actions.retryDelivery(app.getState().webhookDeliveries[0].id);
  await app.actions.waitUntilIdle();
  expect(server.requests).toHaveLength(5);
});

test('a refused connection counts as an attempt', async () => {
  await server.close();
  await sendAlert('');
  expect(app.getState().webhookDeliveries).toMatchObject([
    { state: 'queued', attemptCount: 1, errorCode: 'unreachable' },
  ]);
});

describe('with a receiver that does not answer', () => {
  beforeEach(async () => {
    await startLinkedEvent(['?delayMs=60000', '']);
    await app.logEntries(BEER, BEER);
    await app.services.clock.advanceBy(5000);
    await waitUntil(
      () => server.requests.length === 2 && app.getState().webhookDeliveries[1].state === 'sent',
    );
  });

  test('logging and the other receiver are not delayed', async () => {
    await app.actions.logEntry(WATER);
    expect(app.getState().webhookDeliveries).toMatchObject([
      { state: 'queued', errorCode: null },
      { state: 'sent' },
    ]);
  });

  test('the attempt times out after 10 s', async () => {
    await app.services.clock.advanceBy(10_000);
    await app.actions.waitUntilIdle();
    expect(app.getState().webhookDeliveries[0]).toMatchObject({
      attemptCount: 1,
      errorCode: 'timeout',
    });
  });
});

describe('with a delivery queued offline', () => {
  beforeEach(async () => {
    app.services.network.setOnline(false);
    await sendAlert('');
    app.discardMemory();
  });

  async function reconnectAndRestart() {
    app.services.network.setOnline(true);
    await app.restartApp();
  }

  test('a restart sends it', async () => {
    await reconnectAndRestart();
    expect(server.requests).toHaveLength(1);
  });

  test('two overlapping runs send it once', async () => {
    app.services.network.setOnline(true);
    await Promise.all([app.actions.refreshState(), app.actions.refreshState()]);
    await app.actions.waitUntilIdle();
    expect(server.requests).toHaveLength(1);
  });

  test('it fails unsent after 12 h', async () => {
    await app.advanceMinutes(721);
    await reconnectAndRestart();
    expect([getStatusLabel(), server.requests.length]).toEqual(['failed', 0]);
  });

  test.each(['deleteWebhook', 'deleteAllData'])('%s cancels it', async (actionName) => {
    await app.actions.loadState();
    await app.actions[actionName](app.getState().webhooks[0].id);
    await reconnectAndRestart();
    expect(server.requests).toEqual([]);
  });
});

test('an undone mis-tap sends nothing, and the real crossing sends once', async () => {
  await startLinkedEvent();
  const [, mistakenEntry] = await app.logEntries(BEER, BEER);
  await app.actions.undoEntry(mistakenEntry);
  await app.advanceMinutes(10);
  expect(server.requests).toHaveLength(0);
  await app.logEntries(BEER);
  await passUndoWindow();
  expect(server.requests).toHaveLength(1);
});

test('an alert that was sent does not fire again after Undo', async () => {
  await sendAlert('');
  await app.actions.undoEntry(app.getState().activeRecord.entries[1]);
  await app.logEntries(BEER);
  await passUndoWindow();
  expect(server.requests).toHaveLength(1);
});

test('leaving the foreground ends the undo hold', async () => {
  await startLinkedEvent();
  await app.logEntries(BEER, BEER);
  app.services.appState.setActive(false);
  await app.actions.waitUntilIdle();
  expect(server.requests).toHaveLength(1);
});

test.each([
  ['tapping Water', () => app.tapNotification('Water')],
  ['landing', (event) => app.actions.endEvent(event.id)],
])('%s still sends a water alert that fell due while locked', async (_, runAction) => {
  const event = await startLinkedEvent([''], buildAlert('water', 60));
  app.discardMemory();
  await app.advanceMinutes(61);
  await runAction(event);
  await app.advanceMinutes(120);
  expect(server.requests).toMatchObject([{ body: 'No water logged for 1 h.' }]);
});

test('deleteWebhook unlinks it from alerts', async () => {
  await startLinkedEvent();
  await app.actions.deleteWebhook(app.getState().webhooks[0].id);
  expect(app.getState().coPilots[0].alerts[0].webhookIds).toEqual([]);
});

test('attempts whose result is never stored still stop at four', async () => {
  failStorageCalls(app.services, ({ value }) => value?.includes('"state":"sent"'));
  await sendAlert('');
  await app.advanceMinutes(120);
  expect([getStatusLabel(), server.requests.length]).toEqual(['failed', 4]);
});

test('a test of a saved webhook sets its status', async () => {
  await app.actions.sendTestWebhook(await app.actions.saveWebhook(buildWebhook()));
  expect(getStatusLabel()).toBe('200');
});
