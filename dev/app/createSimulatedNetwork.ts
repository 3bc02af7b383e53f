import { AxiosError } from 'axios';

import {
  type Connection,
  createEmitter,
  type Services,
  type Subscribe,
} from '@app/services';

export const NETWORK_MODES = ['wifi', 'cellular', 'offline'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

export interface SimulatedNetwork {
  services: Pick<Services, 'networkMonitor' | 'httpAdapter' | 'WebSocket'>;
  getMode: () => NetworkMode;
  setMode: (mode: NetworkMode) => void;
  onModeChange: Subscribe<NetworkMode>;
}

const MODE_STORAGE_KEY = 'dev.networkMode';

const CONNECTIONS: Record<NetworkMode, Connection> = {
  wifi: { type: 'wifi', isMetered: false },
  cellular: { type: 'cellular', isMetered: true },
  offline: { type: 'none', isMetered: false },
};

/** Wraps the real transports. The mode survives a restart, and `offline` blocks requests and sockets. */
export async function createSimulatedNetwork(
  realServices: Services,
): Promise<SimulatedNetwork> {
  const storedMode = await realServices.storage.getItem(MODE_STORAGE_KEY);
  let mode =
    NETWORK_MODES.find(candidate => candidate === storedMode) ?? 'wifi';
  const modeChanges = createEmitter<NetworkMode>();

  class SimulatedWebSocket extends realServices.WebSocket {
    constructor(...parameters: ConstructorParameters<typeof WebSocket>) {
      super(...parameters);
      if (mode === 'offline') this.close();
      const unsubscribe = modeChanges.subscribe(nextMode => {
        if (nextMode === 'offline') this.close();
      });
      this.addEventListener('close', unsubscribe);
    }
  }

  return {
    services: {
      networkMonitor: {
        onConnectionChange(listener) {
          listener(CONNECTIONS[mode]);
          return modeChanges.subscribe(nextMode =>
            listener(CONNECTIONS[nextMode]),
          );
        },
      },
      async httpAdapter(config) {
        if (mode === 'offline')
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        return realServices.httpAdapter(config);
      },
      WebSocket: SimulatedWebSocket,
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      void realServices.storage.setItem(MODE_STORAGE_KEY, mode);
      modeChanges.emit(mode);
    },
    onModeChange: modeChanges.subscribe,
  };
}
