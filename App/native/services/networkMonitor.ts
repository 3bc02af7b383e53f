import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connection, NetworkMonitor } from '@app/services';

// netinfo would otherwise poll a Google host. The app's own requests decide whether it is online.
NetInfo.configure({ reachabilityShouldRun: () => false });

function getConnectionType({ type }: NetInfoState): Connection['type'] {
  switch (type) {
    case 'wifi':
    case 'cellular':
    case 'ethernet':
    case 'none':
      return type;
    // Includes a VPN, which may run over mobile data.
    default:
      return 'unknown';
  }
}

export const networkMonitor: NetworkMonitor = {
  onConnectionChange: listener =>
    NetInfo.addEventListener(state =>
      listener({
        type: getConnectionType(state),
        isMetered: state.details?.isConnectionExpensive ?? false,
      }),
    ),
};
