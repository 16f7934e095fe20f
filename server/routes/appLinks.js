import { PHONE_APP_PATHS } from '../../common/addresses.js';

// A phone reads these before it lets the app open this server's links.
// With no settings they name no app, and links stay in the browser.
export default [
  {
    route: 'GET /.well-known/apple-app-site-association',
    access: 'public',
    handle({ phoneApp: { id, appleTeamId } }) {
      const app = {
        appIDs: [`${appleTeamId}.${id}`],
        components: PHONE_APP_PATHS.map(path => ({ '/': path })),
      };
      return { applinks: { details: appleTeamId ? [app] : [] } };
    },
  },
  {
    route: 'GET /.well-known/assetlinks.json',
    access: 'public',
    handle({ phoneApp: { id, androidFingerprints } }) {
      const statement = {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidFingerprints,
        },
      };
      return androidFingerprints ? [statement] : [];
    },
  },
];
