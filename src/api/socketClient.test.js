import { WebSocket as NodeWebSocket } from 'ws';
import { startFakeSocketServer } from '../../dev/fakeSocketServer';
import { CONNECT_TIMEOUT_MS, createSocketClient, HEARTBEAT_TIMEOUT_MS, MAX_BACKOFF_MS } from './socketClient';

describe('against the fake socket server', () => {
  const PRICE_EVENT = { type: 'price', priceId: 'eth', price: 2900, change24h: 1.5 };
  const ALERT_EVENT = { type: 'alert', id: 'alert-1', status: 'triggered' };
  let server;
  let client;

  async function receiveFirstFrame(scripts) {
    global.WebSocket = NodeWebSocket;
    server = await startFakeSocketServer(scripts);
    client = createSocketClient(server);
    return new Promise(onEvents =>
      client.connect({ onEvents, onStatusChange: () => client.send({ type: 'subscribe' }) }),
    );
  }

  afterEach(async () => {
    client.disconnect();
    await server.stop();
  });

  test('delivers the events of a frame together, without heartbeats', async () => {
    const events = await receiveFirstFrame([[[{ type: 'heartbeat' }], [PRICE_EVENT, ALERT_EVENT]]]);

    expect(events).toEqual([PRICE_EVENT, ALERT_EVENT]);
  });

  test('sends messages as JSON', async () => {
    await receiveFirstFrame([[[PRICE_EVENT]]]);

    expect(server.receivedMessages).toEqual([{ type: 'subscribe' }]);
  });

  test('reconnects after the server disconnects', async () => {
    expect(await receiveFirstFrame([['disconnect'], [[ALERT_EVENT]]])).toEqual([ALERT_EVENT]);
  });
});

describe('timers', () => {
  let client;
  let onStatusChange;

  const getLatestSocket = () => WebSocket.mock.results.at(-1).value;

  beforeEach(() => {
    jest.useFakeTimers();
    global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
    onStatusChange = jest.fn();
    client = createSocketClient({ apiUrl: 'https://api.koban.test' });
    client.connect({ onEvents: jest.fn(), onStatusChange });
  });

  afterEach(() => {
    client.disconnect();
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  function measureReconnectDelay() {
    const closedAt = Date.now();
    getLatestSocket().onclose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }

  test('uses TLS for an HTTPS API', () => {
    expect(WebSocket).toHaveBeenCalledWith('wss://api.koban.test/ws');
  });

  test.each([
    [0, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
    [1, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  ])('doubles the backoff up to its cap with jitter %d', (jitter, expectedDelaysMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);

    expect(expectedDelaysMs.map(measureReconnectDelay)).toEqual(expectedDelaysMs);
  });

  test('abandons a connection that does not open', () => {
    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

    expect(getLatestSocket().close).toHaveBeenCalled();
  });

  test('closes a socket that misses its heartbeats', () => {
    getLatestSocket().onopen();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

    expect(onStatusChange).toHaveBeenLastCalledWith(false);
  });

  test('keeps a socket that receives heartbeats', () => {
    getLatestSocket().onopen();

    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
    getLatestSocket().onmessage({ data: '[{"type":"heartbeat"}]' });
    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

    expect(onStatusChange.mock.calls).toEqual([[true]]);
  });

  test.each(['<html>', '{}', '[null]'])('closes the socket on the malformed frame %s', data => {
    getLatestSocket().onopen();

    getLatestSocket().onmessage({ data });

    expect(onStatusChange).toHaveBeenLastCalledWith(false);
  });

  test('cancels a scheduled reconnect on disconnect', () => {
    getLatestSocket().onclose();

    client.disconnect();
    jest.advanceTimersByTime(MAX_BACKOFF_MS);

    expect(WebSocket).toHaveBeenCalledTimes(1);
  });
});
