import AsyncStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { createSocketPushService, type Services } from '@app/services';

import { hapticService } from './hapticService';
import { mediaPicker } from './mediaPicker';
import { networkMonitor } from './networkMonitor';
import { shareService } from './shareService';
import { tokenStorage } from './tokenStorage';

export function createBrowserServices(): Services {
  return {
    serverUrl: location.origin,
    channel: 'web',
    deviceLocale: navigator.language,
    httpAdapter: axios.getAdapter('xhr'),
    WebSocket,
    // localStorage, whose writes are synchronous and so survive a tab that closes at once.
    storage: AsyncStorage,
    // IndexedDB, which has a quota of its own.
    cacheStorage: createAsyncStorage('avdar-cache'),
    tokenStorage,
    networkMonitor,
    pushService: createSocketPushService(),
    shareService,
    mediaPicker,
    hapticService,
  };
}
