import { execFile } from 'node:child_process';
import {
  cp,
  mkdtemp,
  readFile,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import plistModule from '@expo/plist';
import { parseStringPromise } from 'xml2js';
import { inCheckout } from './release.js';

const { default: plist } = plistModule;

// Prebuild rewrites package.json, so that is a copy.
const COPIED = ['app.config.js', 'package.json', 'react-native.config.js'];
const LINKED = ['assets', 'common', 'constants', 'node_modules'];

/** Prebuild only copies these, so they need say nothing. */
export const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': plist.build({}),
};

async function readProjects(root) {
  const read = path => readFile(join(root, path), 'utf8');
  const { manifest } = await parseStringPromise(
    await read('android/app/src/main/AndroidManifest.xml'),
    { attrNameProcessors: [name => name.replace('android:', '')] },
  );
  return {
    ios: {
      info: plist.parse(await read('ios/Tsudoi/Info.plist')),
      entitlements: plist.parse(await read('ios/Tsudoi/Tsudoi.entitlements')),
      appDelegate: await read('ios/Tsudoi/AppDelegate.swift'),
      pods: JSON.parse(await read('ios/Podfile.properties.json')),
      project: await read('ios/Tsudoi.xcodeproj/project.pbxproj'),
    },
    android: { manifest, gradle: await read('android/app/build.gradle') },
  };
}

/** Generates both native projects outside the checkout, compiling nothing, and reads them. */
export async function prebuild(settings, files = {}) {
  const root = await mkdtemp(join(tmpdir(), 'tsudoi-native-'));
  try {
    await Promise.all([
      ...COPIED.map(name => cp(inCheckout(name), join(root, name))),
      ...LINKED.map(name => symlink(inCheckout(name), join(root, name))),
      ...Object.entries(files).map(([name, text]) =>
        writeFile(join(root, name), text),
      ),
    ]);
    await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: root,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
    });
    return await readProjects(root);
  } finally {
    await rm(root, { recursive: true });
  }
}
