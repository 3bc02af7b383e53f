import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { createSocketPushService, type Services } from '@app/services';

import { hapticService } from './hapticService';
import { mediaPicker } from './mediaPicker';
import { networkMonitor } from './networkMonitor';
import { shareService } from './shareService';
import { tokenStorage } from './tokenStorage';

/** What the native project passes to the root component. */
export type LaunchProps = Pick<Services, 'serverUrl' | 'deviceLocale'>;

export function createNativeServices({
  serverUrl,
  deviceLocale,
}: LaunchProps): Services {
  return {
    serverUrl,
    channel: 'app',
    deviceLocale,
    // React Native's fetch reports no upload progress.
    httpAdapter: axios.getAdapter('xhr'),
    WebSocket,
    storage: createAsyncStorage('avdar'),
    cacheStorage: createAsyncStorage('avdar-cache'),
    tokenStorage,
    networkMonitor,
    pushService: createSocketPushService(),
    shareService,
    mediaPicker,
    hapticService,
  };
}
