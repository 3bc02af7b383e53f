import { createEmitter } from '@app/services';

import { createFakePushService } from '../../dev/app/createFakePushService';
import { createFakeServer } from './createFakeServer';

export const CUSTOMER = {
  id: '6f1d2c1e-0000-4000-8000-000000000001',
  phone: '+97699112233',
  displayName: 'Saruul',
  language: null,
  pointsBalance: 0,
  createdAt: '2026-01-01T00:00:00.000Z',
};

export function createMemoryStorage(entries = {}) {
  const rows = new Map(Object.entries(entries));
  return {
    rows,
    getItem: async key => rows.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    getAllKeys: async () => [...rows.keys()],
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async key => void rows.delete(key),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}

function createMemoryTokenStorage(storedValue) {
  return {
    read: async () => storedValue,
    write: async value => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}

/** A socket that never connects. Tests dispatch `serverEventReceived` instead. */
class IdleWebSocket extends EventTarget {
  readyState = 0;
  send() {}
  close() {}
}

/**
 * In-memory services with the extra controls `server` and `setConnection`. `user` starts signed in,
 * and any other option replaces that service. Reusing the result simulates a restart of the app.
 */
export function createFakeServices({
  routes,
  user,
  connection = { type: 'wifi', isMetered: false },
  ...overrides
} = {}) {
  const server = createFakeServer({ 'GET /me': user, ...routes });
  const connectionChanges = createEmitter();
  return {
    server,
    setConnection(nextConnection) {
      connection = nextConnection;
      connectionChanges.emit(connection);
    },
    serverUrl: 'https://avdar.test',
    channel: 'app',
    deviceLocale: 'en-US',
    httpAdapter: server.httpAdapter,
    WebSocket: IdleWebSocket,
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(
      user ? JSON.stringify({ token: 'customer-token', user }) : null,
    ),
    networkMonitor: {
      onConnectionChange(listener) {
        listener(connection);
        return connectionChanges.subscribe(listener);
      },
    },
    pushService: createFakePushService(),
    shareService: { shareLink: jest.fn(async () => 'shared') },
    mediaPicker: {
      pickFromLibrary: jest.fn(async () => ({ status: 'cancelled' })),
      captureWithCamera: jest.fn(async () => ({ status: 'cancelled' })),
    },
    hapticService: { trigger: jest.fn() },
    ...overrides,
  };
}
