import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_PATH } from '../common/addresses.js';
import { palette } from '../common/palette.js';

const icon = (side, purpose) => ({
  src: `${APP_PATH}/icons/${side}.png`,
  sizes: `${side}x${side}`,
  type: 'image/png',
  purpose,
});

const manifest = {
  name: 'Tsudoi',
  short_name: 'Tsudoi',
  id: `${APP_PATH}/`,
  start_url: `${APP_PATH}/`,
  // The sign-in pages too: iOS opens anything else in a browser with storage of its own.
  scope: '/',
  display: 'standalone',
  background_color: palette.page,
  theme_color: palette.ink,
  // The mark lies within the circle that every mask spares.
  icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
};

/** Lets a browser add the app to the home screen. */
export const writeManifest = folder =>
  writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
