import { DeviceEventEmitter, NativeModules } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';

import { hapticService } from './hapticService';
import { mediaPicker } from './mediaPicker';
import { shareService } from './shareService';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-authentication' },
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      items.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

test('the keychain holds the session on this device only, until it is cleared', async () => {
  expect(await tokenStorage.read()).toBeNull();
  await tokenStorage.write('{"token":"a"}');
  expect(await tokenStorage.read()).toBe('{"token":"a"}');
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'this-device-only',
    storage: 'no-authentication',
  });
  await tokenStorage.clear();
  expect(await tokenStorage.read()).toBeNull();
});

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])(
  'a share sheet with success %s resolves to %s',
  async (success, expected) => {
    const link = { url: 'https://shop.test/posts/1', title: 'Avdar' };
    Share.open.mockResolvedValue({ success });
    expect(await shareService.shareLink(link)).toBe(expected);
    expect(Share.open).toHaveBeenLastCalledWith({
      ...link,
      failOnCancel: false,
    });
  },
);

test.each([
  ['selection', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('%s feedback plays %s', (feedback, expected) => {
  hapticService.trigger(feedback);
  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expected);
});

describe('mediaPicker', () => {
  test('describes each asset, also one without a name, type or size', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        {
          uri: 'file:///a.jpg',
          fileName: 'a.jpg',
          type: 'image/jpg',
          fileSize: 9,
        },
        {
          uri: 'content://media/7',
          fileName: null,
          type: null,
          fileSize: 0,
          duration: 12.5,
        },
      ],
    });
    expect(await mediaPicker.pickFromLibrary(4)).toEqual({
      status: 'picked',
      items: [
        {
          type: 'image',
          uri: 'file:///a.jpg',
          byteCount: 9,
          durationSeconds: null,
          file: { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpg' },
        },
        {
          type: 'video',
          uri: 'content://media/7',
          byteCount: null,
          durationSeconds: 12.5,
          file: {
            uri: 'content://media/7',
            name: 'upload',
            type: 'application/octet-stream',
          },
        },
      ],
    });
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      mediaType: 'mixed',
      selectionLimit: 4,
      assetRepresentationMode: 'compatible',
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ assets: [] }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permission_denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others' }, 'unavailable'],
    [{ assets: [{ fileName: 'a.mov' }] }, 'unavailable'],
  ])('reports %j as %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);
    expect(await mediaPicker.captureWithCamera('video')).toEqual({ status });
    expect(launchCamera.mock.lastCall[0]).toMatchObject({
      mediaType: 'video',
      durationLimit: 35,
    });
  });

  test('reports a camera that iOS has denied, without opening it', async () => {
    launchCamera.mockClear();
    request.mockResolvedValueOnce('blocked');
    expect(await mediaPicker.captureWithCamera('image')).toEqual({
      status: 'permission_denied',
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('resolves when the library throws', async () => {
    launchCamera.mockRejectedValue(new Error('Activity error'));
    expect(await mediaPicker.captureWithCamera('image')).toEqual({
      status: 'unavailable',
    });
  });
});

// Only the native half is a mock, because the reachability request is in the library's JavaScript.
test('networkMonitor reports each connection and sends no request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 204 });
  const createState = (type, isConnectionExpensive) => ({
    type,
    isConnected: true,
    details: { isConnectionExpensive },
  });
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => createState('wifi', false),
  };
  const { networkMonitor } = await import('./networkMonitor');
  const listener = jest.fn();
  const emitState = state =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  const unsubscribe = networkMonitor.onConnectionChange(listener);
  await new Promise(setImmediate);
  expect(listener).toHaveBeenLastCalledWith({ type: 'wifi', isMetered: false });

  listener.mockClear();
  emitState(createState('wifi', true));
  emitState(createState('cellular', true));
  emitState(createState('vpn', false));
  emitState({ type: 'none', isConnected: false, details: null });
  unsubscribe();
  emitState(createState('ethernet', false));
  expect(listener.mock.calls.flat()).toEqual([
    { type: 'wifi', isMetered: true },
    { type: 'cellular', isMetered: true },
    { type: 'unknown', isMetered: false },
    { type: 'none', isMetered: false },
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
