import { foldTyped } from '../../../common/folding.js';

// These only suggest an answer. They read text without its case and spaces.

const LONGEST = 80;
const GONE =
  /退会|脱会|退団|逝去|物故|死去|死亡|故人|除名|除籍|元会員|resign|deceased|died|passedaway|terminat|withdr[ae]w|expelled|(former|past|ex-?)members?|leftthe|^(left|inactive|former|lapsed|deactivated)(\P{L}|in|on|$)/u;

const LIKELY = {
  left: new RegExp(`${GONE.source}|退職|転出|移籍|inactive|memoriam`, 'u'),
  honorary: /名誉|honou?rary/,
  staff: /事務局|事務員|職員|staff|clerk|employee/,
  exempt: /免除|exempt|excused|r(uleof)?85/,
  member: /正会員|普通|一般|^会員$|regular|^(active|full)?members?$|^active$/,
};

const matches = pattern => text =>
  pattern.test(foldTyped(text.slice(0, LONGEST)));

export const saysGone = matches(GONE);

/** Whether a cell is just a kind of person. 事務局長 and "Honorary Secretary" are offices. */
export const namesKind = matches(
  /^(事務局(員|職員)?|事務職?員|職員|(office)?(staff|clerk)|名誉会員|honou?rary(member)?)$/,
);

export const isYes = matches(
  /^([○◯〇●◎✓✔☑レ]|1(\.0)?|y|yes|true|はい|有り?|あり|該当|対象|適用|(出席)?免除|exempt)$/,
);

export const isNo = matches(
  /^([×✕✗]|0(\.0)?|n|no|false|いいえ|無し?|なし|非該当|対象外)$/,
);

/** The status that some words most likely speak of, if any. */
export const statusIn = text =>
  Object.keys(LIKELY).find(status => matches(LIKELY[status])(text));
