import { expect, test } from '@playwright/test';
import { FOR_APP, FOR_BROWSER } from '../support/linkPaths.js';
import { FIREBASE_FILES, prebuild } from '../support/prebuild.js';

const HOST = 'club.example.org';
const SETTINGS = {
  PUBLIC_URL: `https://${HOST}`,
  PHONE_APP_ID: 'org.example.club',
};

// The server returns from sign-in to this one, whatever the app's id.
const SCHEME = 'org.tsudoi.app';

const attributesOf = (elements = []) => elements.map(({ $ }) => $);
const namesOf = elements => attributesOf(elements).map(({ name }) => name);

function checkIos({ info, entitlements, appDelegate, project }) {
  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.club/);
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
      ],
    },
  });
  // The scene starts React Native, and aborts unless the delegate provides it.
  expect(appDelegate).toMatch(
    /class AppDelegate.*ExpoReactNativeFactoryProvider/,
  );
  expect(appDelegate).not.toContain('startReactNative');

  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    `applinks:${HOST}`,
  ]);
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(SCHEME);

  expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
  expect(
    Object.keys(info).filter(key => /UsageDescription$/.test(key)),
  ).toEqual([]);
  // A stricter class of data protection would keep a locked phone from storing a reply.
  expect(Object.keys(entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.associated-domains',
  ]);
}

function checkAndroid({ manifest, gradle }) {
  expect(gradle).toContain("applicationId 'org.example.club'");
  const asked = manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(namesOf(asked)).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);

  const [application] = manifest.application;
  const [activity] = application.activity;
  expect(application.$.allowBackup).toBe('false');
  expect(activity.$.launchMode).toBe('singleTask');

  const filters = activity['intent-filter'];
  expect(filters.flatMap(({ data }) => attributesOf(data))).toContainEqual({
    scheme: SCHEME,
  });
  const verified = filters.find(({ $ }) => $?.autoVerify === 'true');
  expect(namesOf([...verified.action, ...verified.category])).toEqual([
    'android.intent.action.VIEW',
    'android.intent.category.BROWSABLE',
    'android.intent.category.DEFAULT',
  ]);
  const opensApp = wanted =>
    attributesOf(verified.data).some(
      ({ scheme, host, path, pathPrefix }) =>
        `${scheme}://${host}` === SETTINGS.PUBLIC_URL &&
        (pathPrefix ? wanted.startsWith(pathPrefix) : wanted === path),
    );
  expect([...FOR_APP, ...FOR_BROWSER].filter(opensApp)).toEqual(FOR_APP);
}

for (const hasFirebase of [false, true]) {
  test(`${hasFirebase ? 'with' : 'without'} Firebase, the projects declare scenes, links, background modes and permissions`, async () => {
    const { ios, android } = await prebuild(
      SETTINGS,
      hasFirebase ? FIREBASE_FILES : {},
    );
    checkIos(ios);
    checkAndroid(android);

    // Firebase's plugin looks for a line that the scenes' plugin removes.
    expect(ios.appDelegate.includes('FirebaseApp.configure()')).toBe(
      hasFirebase,
    );
    expect(ios.pods['ios.useFrameworks'] === 'dynamic').toBe(hasFirebase);
    expect(android.gradle.includes('firebase.crashlytics')).toBe(hasFirebase);
  });
}
