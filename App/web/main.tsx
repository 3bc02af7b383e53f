import './configureZod';

import App from '@app/App';

import { renderWebsite } from './renderWebsite';
import { createBrowserServices } from './services';

renderWebsite(<App services={createBrowserServices()} />);
