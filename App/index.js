// Hermes has no `crypto`, which uuid calls.
import 'react-native-get-random-values';

import App from '@app/App';

import { registerApp } from './native/registerApp';

registerApp(services => <App services={services} />);
