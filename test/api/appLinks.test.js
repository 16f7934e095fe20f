import { callerFor } from '../support/caller.js';
import { expect, test } from '../support/fixtures.js';
import { FOR_APP, FOR_BROWSER } from '../support/linkPaths.js';
import { startRelease, withRelease } from '../support/release.js';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

const fingerprint = pair => Array(32).fill(pair).join(':');

test('with no settings, no app may open the links', () =>
  withRelease(async ({ url }) => {
    expect(await callerFor(url).get(APPLE)).toEqual({
      applinks: { details: [] },
    });
    expect(await callerFor(url).get(ANDROID)).toEqual([]);
  }));

test('the operator’s apps are named, for the app’s own addresses alone', () =>
  withRelease(
    async ({ url }) => {
      expect(await callerFor(url).get(ANDROID)).toEqual([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: 'org.example.club',
            sha256_cert_fingerprints: [fingerprint('AB'), fingerprint('0C')],
          },
        },
      ]);

      const { applinks } = await callerFor(url).get(APPLE);
      const [{ appIDs, components }] = applinks.details;
      expect(appIDs).toEqual(['A1B2C3D4E5.org.example.club']);
      const opensApp = path =>
        components.some(({ '/': pattern }) =>
          new RegExp(`^${pattern.replace('*', '.*')}$`).test(path),
        );
      expect([...FOR_APP, ...FOR_BROWSER].filter(opensApp)).toEqual(FOR_APP);
    },
    site =>
      startRelease(site, {
        PHONE_APP_ID: 'org.example.club',
        APPLE_TEAM_ID: 'A1B2C3D4E5',
        ANDROID_FINGERPRINTS: `${fingerprint('ab')}, ${fingerprint('0C')}`,
      }),
  ));
