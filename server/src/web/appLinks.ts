import { Hono } from 'hono';
import type { Settings } from '../settings';

/** The files by which iOS and Android learn that links to this server open the town's app. */
export function createAppLinks({ IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: Settings): Hono {
  return new Hono()
    .basePath('/.well-known')
    .get('/apple-app-site-association', (http) => {
      const components = [{ '/': '/api/*', exclude: true }, { '/': '*' }];
      return http.json({ applinks: { details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components }] : [] } });
    })
    .get('/assetlinks.json', (http) => {
      if (!ANDROID_PACKAGE || !ANDROID_CERT_SHA256) return http.json([]);
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(','),
      };
      return http.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
}
