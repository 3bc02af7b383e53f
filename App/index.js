import App from '@app/App';

import { registerApp } from './native/registerApp';

registerApp(services => <App services={services} />);
