import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import App from '@app/App';
import type { Services } from '@app/services';

import { createFakePushService } from './createFakePushService';
import {
  createSimulatedNetwork,
  type SimulatedNetwork,
} from './createSimulatedNetwork';
import NetworkSwitch from './NetworkSwitch';

/** The app with its network and push services replaced by stand-ins. */
export default function DevApp({
  realServices,
}: {
  realServices: Services;
}): ReactNode {
  const [environment, setEnvironment] = useState<{
    network: SimulatedNetwork;
    services: Services;
  }>();

  useEffect(() => {
    void createSimulatedNetwork(realServices).then(network =>
      setEnvironment({
        network,
        services: {
          ...realServices,
          ...network.services,
          pushService: createFakePushService(),
        },
      }),
    );
  }, [realServices]);

  if (!environment) return null;
  return (
    <View style={styles.root}>
      <App services={environment.services} />
      <NetworkSwitch network={environment.network} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
