import 'react-native-get-random-values';

import { registerApp } from '../../../App/native/registerApp';
import DevApp from '../DevApp';

registerApp(services => <DevApp realServices={services} />);
