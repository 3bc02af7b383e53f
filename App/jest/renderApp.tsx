import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { render, screen, waitFor } from '@testing-library/react-native';

import App from '@app/App';
import { navigationRef } from '@app/navigation';

import { createFakeServices } from './createFakeServices';

/** Renders the whole app at the screen that `path` names. Other options go to `createFakeServices`. */
export async function renderApp({ path = '/', services, ...options } = {}) {
  services ??= createFakeServices(options);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(services.serverUrl + path);
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const { store } = screen.UNSAFE_getByType(Provider).props;
  return { services, server: services.server, store };
}
