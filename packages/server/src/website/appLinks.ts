import type { Api } from '../context';
import type { Settings } from '../settings';

const APPLICATION_ID = 'mn.avdar.app';
const APP_LINK_PATHS = ['/posts/*', '/products/*'];

/** Serves the files with which iOS and Android verify that the app may open this site's links. */
export function registerAppLinks(root: Api, settings: Settings): void {
  const { appleTeamId, androidCertificateFingerprints } = settings;
  if (appleTeamId) {
    root.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${APPLICATION_ID}`],
            components: APP_LINK_PATHS.map(path => ({ '/': path })),
          },
        ],
      },
    }));
  }
  if (androidCertificateFingerprints.length > 0) {
    root.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
