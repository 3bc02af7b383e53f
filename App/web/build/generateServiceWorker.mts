import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// The server renders index.html at each page's URL, and does not serve it as a file.
const OFFLINE_PAGE_URL = '/?offline';

/** Makes the website load offline. Online, pages come from the server, so a release applies at once. */
export function generateServiceWorker(): Plugin[] {
  return VitePWA({
    injectRegister: false,
    manifest: false,
    workbox: {
      globPatterns: ['index.html', 'logo.svg', 'assets/*.{js,css,woff2}'],
      modifyURLPrefix: { 'index.html': OFFLINE_PAGE_URL },
      inlineWorkboxRuntime: true,
      navigateFallback: null,
      runtimeCaching: [
        {
          urlPattern: ({ request, url }) =>
            request.mode === 'navigate' &&
            !/^\/(api|media|\.well-known)(\/|$)/.test(url.pathname),
          handler: 'NetworkOnly',
          options: { precacheFallback: { fallbackURL: OFFLINE_PAGE_URL } },
        },
      ],
    },
  });
}
