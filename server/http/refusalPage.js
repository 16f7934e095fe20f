import { APP_PATH } from '../../common/addresses.js';
import linkRefusals from '../../common/errors/links.js';
import { wordsFor } from '../../common/words.js';
import { page } from '../routes/responders.js';
import { askedLanguage } from './locale.js';

/** A refusal in the language of its known `reader`, or of the device, or else in both. */
export function refusalPage({ code, values, status, reader }, req) {
  const language = reader?.language ?? askedLanguage(req);
  const facts = {
    code,
    values,
    isOfLink: code in linkRefusals,
    club: reader?.club,
    appLink: reader && `${APP_PATH}/?club=${reader.club.code}`,
    also: !language && wordsFor('ja'),
  };
  return page('refusal', language ?? 'en', facts, status);
}
