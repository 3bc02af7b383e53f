import './loadFonts';
import './configureZod';

import App from '@app/App';

import { renderWebsite } from './renderWebsite';
import { createBrowserServices } from './services';

/** The service worker downloads every screen, so it waits for the first one. */
const SERVICE_WORKER_DELAY_MS = 3000;

renderWebsite(<App services={createBrowserServices()} />);

// Service workers exist only on HTTPS and localhost.
setTimeout(
  () => navigator.serviceWorker?.register('/sw.js'),
  SERVICE_WORKER_DELAY_MS,
);
