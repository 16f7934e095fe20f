import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_PATH, HOME_PATHS, KEY_COOKIE } from '../common/addresses.js';
import { languages } from '../common/launchWords.js';
import { languageAmong } from '../common/locales.js';
import { formIn, formStyle } from './openingForm.js';
import { openPage } from './openPage.js';
import { retryScript } from './retryScript.js';

/** Writes the small script that runs ahead of the app's, and resolves to its address. */
export async function writeOpening(folder) {
  const facts = {
    homePaths: HOME_PATHS,
    keyCookie: KEY_COOKIE,
    formStyle,
    forms: Object.fromEntries(languages.map(code => [code, formIn(code)])),
  };
  const script = `(${retryScript})();(${openPage})(${JSON.stringify(facts)}, ${languageAmong})`;
  const path = `/_expo/opening-${hash('md5', script)}.js`;
  await writeFile(join(folder, path), script);
  return APP_PATH + path;
}
