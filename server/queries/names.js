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

/** A notice whose sender has been deleted is from the club. */
export const senderNameOf = notice => `coalesce(
  (select ${nameOf('sender')} from members sender where sender.id = ${notice}.sent_by),
  (select name from clubs where id = ${notice}.club_id))`;
