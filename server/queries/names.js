import pg from 'pg';
import { languages, wordsFor } from '../../common/words.js';

export const erasedName = language =>
  wordsFor(language).t('membership.erasedName');

const ERASED_NAME = `case $readerLanguage::text ${languages
  .map(one => `when '${one}' then ${pg.escapeLiteral(erasedName(one))}`)
  .join(' ')} end`;

/** The name to show for someone who may have left, and so may have been erased. */
export const nameOf = member =>
  `case when ${member}.erased then ${ERASED_NAME} else ${member}.name end`;
