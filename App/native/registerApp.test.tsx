import { AppRegistry } from 'react-native';
import { render } from '@testing-library/react-native';

import { registerApp } from './registerApp';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('axios', () => ({ getAdapter: name => name }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

test('the root component creates the services once, from the launch props', () => {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  // Node 20 has no WebSocket.
  globalThis.WebSocket = jest.fn();
  const renderApp = jest.fn(() => null);
  registerApp(renderApp);
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  const launchProps = { serverUrl: 'https://shop.test', deviceLocale: 'mn-MN' };

  render(<Root {...launchProps} />).rerender(<Root {...launchProps} />);

  const [[services], [servicesAfterRerender]] = renderApp.mock.calls;
  expect(appName).toBe('Avdar');
  expect(servicesAfterRerender).toBe(services);
  // Renaming a database would lose the data of installed apps.
  expect(services).toMatchObject({
    ...launchProps,
    channel: 'app',
    httpAdapter: 'xhr',
    storage: { databaseName: 'avdar' },
    cacheStorage: { databaseName: 'avdar-cache' },
  });
});
