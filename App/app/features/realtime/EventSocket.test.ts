import { HEARTBEAT_INTERVAL_MS } from '@avdar/domain';

import { EventSocket } from './EventSocket';

function connectEventSocket() {
  const sockets = [];
  const onEvent = jest.fn();
  const eventSocket = new EventSocket({
    createSocket() {
      sockets.push({
        send: jest.fn(),
        close: jest.fn(),
        createdAt: Date.now(),
      });
      return sockets.at(-1);
    },
    onOpen: jest.fn(),
    onClose: jest.fn(),
    onEvent,
  });
  eventSocket.connect();
  return { eventSocket, sockets, onEvent };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('doubles the retry delay up to 30 s, and resets it after an event', () => {
  const { sockets, onEvent } = connectEventSocket();
  const measureRetryDelay = () => {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return sockets.at(-1).createdAt - closeTime;
  };

  expect(Array.from({ length: 8 }, measureRetryDelay)).toEqual([
    500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);

  sockets.at(-1).onopen();
  sockets.at(-1).onmessage({ data: '{"type":"resync"}' });
  expect(onEvent).toHaveBeenCalledWith({ type: 'resync' });
  expect(measureRetryDelay()).toBe(500);
});

test('replaces a connection only after it misses a heartbeat', () => {
  const { sockets } = connectEventSocket();
  sockets[0].onopen();
  for (let count = 0; count < 3; count++) {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  }
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + 11_000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect after disconnect', () => {
  const { eventSocket, sockets } = connectEventSocket();
  sockets[0].onclose({ code: 1006 });
  eventSocket.disconnect();
  jest.advanceTimersByTime(120_000);
  expect(sockets).toHaveLength(1);
});
