import type { Connection, NetworkMonitor } from '@app/services';

/** The Network Information API: absent in Safari and Firefox, and without `type` on desktops. */
interface NetworkInformation extends Partial<EventTarget> {
  type?: string;
  saveData?: boolean;
}

const KNOWN_TYPES = ['wifi', 'cellular', 'ethernet', 'none'] as const;

function getNetworkInformation(): NetworkInformation {
  return (navigator as { connection?: NetworkInformation }).connection ?? {};
}

function getConnection(): Connection {
  const { type, saveData = false } = getNetworkInformation();
  return {
    type: navigator.onLine
      ? (KNOWN_TYPES.find(known => known === type) ?? 'unknown')
      : 'none',
    isMetered: saveData || type === 'cellular',
  };
}

export const networkMonitor: NetworkMonitor = {
  onConnectionChange(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    const reportConnection = (): void => listener(getConnection());
    addEventListener('online', reportConnection, options);
    addEventListener('offline', reportConnection, options);
    getNetworkInformation().addEventListener?.(
      'change',
      reportConnection,
      options,
    );
    reportConnection();
    return () => subscription.abort();
  },
};
