import { registerApp } from './native/registerApp';

import App from '@app/App';

registerApp(services => <App services={services} />);
