import { foldName } from '../../../common/nameFolding.js';

// The words that headings are made of, by what each one means. A plural's "s" is filler.
const WORDS = {
  name: 'name 氏名 姓名 名前 なまえ しめい 芳名 会員名 メンバー名 役員名 役員氏名 委員名 部員名 参加者名',
  full: 'full display legal real フルネーム 表示',
  family: 'family last sur nach familien apellido cognome 姓 氏 名字 苗字',
  given: 'first given fore christian vor prenom 下の',
  // On its own it is the given name; after another word, "the name of".
  mei: '名',
  middle: 'middle ミドルネーム',
  initial: 'initial',
  suffix: 'suffix',
  kana: 'kana furigana yomi yomigana phonetic reading かな ふりがな よみがな よみ 読み 読み方 仮名 振り仮名 かたかな ひらがな',
  familyKana: 'せい',
  givenKana: 'めい',
  email: 'email mail メール eメール 電子メール メアド メルアド',
  address: 'address addr アドレス',
  phone: 'phone telephone tel ph 電話 でんわ',
  mobile: 'mobile mob cell cellular 携帯 けいたい ケータイ スマホ',
  number: 'number no num nr 番号',
  id: 'id code コード',
  contact: 'contact 連絡先 連絡',
  home: 'home residence residential private evening landline pc 自宅 固定 パソコン',
  work: 'work business day daytime 日中 仕事',
  office: 'office',
  preferred: 'preferred primary main best default 通常 メイン 主',
  spare:
    'other alternate alternative alt secondary second additional その他 予備 サブ',
  position: 'position role officer post 役職 役員 役割 役名',
  title: 'title designation memberrole 肩書 肩書き',
  committee: 'committee groupparticipation 委員会 部会',
  join: 'join joined joining since admission admitted induction inducted doj 入会 加入 入団 入部',
  start:
    'start started entry registered registration enrolled enrollment enrolment 登録',
  left: `left leaving resigned resignation terminated termination withdrawn withdrawal exit
    inactive deceased 退会 退会者 脱会 退団 物故`,
  end: 'end ended until 終了',
  status: 'status standing ステータス 区分 種別 状態 状況 身分',
  type: 'type kind category class 種類',
  active: 'active 在籍 現役',
  honorary: 'honorary 名誉',
  exempt: 'exempt exempted exemption excused 免除 免除者',
  attendance: 'attendance 出席 規定 適用 義務',
  perfect: 'perfect 皆出席 皆勤 無欠席',
  years: 'year consecutive 年 年数 年度 連続 通算 開始',
  history: 'history 履歴',
  date: 'date on at 日 日付 年月日 年月',
  club: 'club クラブ 当',
  rotary: 'rotary ri original ロータリー ライオンズ',
  member:
    'member rotarian lion person participant attendee volunteer 会員 メンバー 参加者 本人',
  membership: 'membership',
  filler: `s of the in to from and your what is value personal own current held
    assignment assignments details info information required optional please enter
    お ご 御 の 用 現 個人 所属 参加 情報 必須 任意 敬称略 漢字 全角 半角 西暦 和暦 本年度 今年度
    を 入力 記入 して ください`,
  company:
    'company employer organization organisation firm department 会社 勤務先 事業所 企業 法人 職場 部署',
  other: `spouse partner wife husband emergency nextofkin guardian parent child
    assistant manager sponsor doctor fax birth born dob maiden former previous
    anniversary wedding renewal expiry expires paid updated timestamp
    配偶者 夫人 奥様 妻 夫 パートナー 家族 連名 緊急 保護者 実家 秘書 紹介 推薦 スポンサー
    ファックス ファクス 生年月日 誕生 記念 更新 タイムスタンプ 旧`,
};

const MEANINGS = new Map(
  Object.entries(WORDS).flatMap(([meaning, words]) =>
    words.split(/\s+/).map(word => [foldName(word), meaning]),
  ),
);

// Longest first, and with no need of spaces: "E-mail2Address", "携帯電話番号".
const WORD = new RegExp(
  [...[...MEANINGS.keys()].sort((a, b) => b.length - a.length), '.'].join('|'),
  'gu',
);

const LONGEST_HEADING = 80;
const ASIDE = /[([【].*?[)\]】]|※.*/gs;

export const isSomeoneElse = meaning => ['company', 'other'].includes(meaning);

export const isUnderstood = meanings =>
  meanings.length > 0 && !meanings.includes('unknown');

const meaningsIn = text =>
  (
    foldName(text)
      .replace(/#(?!\d)/g, 'no')
      .replace(/\P{L}/gu, '')
      .match(WORD) ?? []
  ).map(word => MEANINGS.get(word) ?? 'unknown');

/** An aside that is only partly understood says no more than whose column it is. */
function meaningsInAside(aside) {
  const meanings = meaningsIn(aside);
  return meanings.includes('unknown')
    ? ['aside', ...meanings.filter(isSomeoneElse)]
    : meanings;
}

/** What a heading's words mean. Any word that is not listed is `unknown`. */
export function meaningsOf(heading) {
  if (heading.length > LONGEST_HEADING) return ['unknown'];
  return [
    ...meaningsIn(heading.replace(ASIDE, '')),
    ...(heading.match(ASIDE) ?? []).flatMap(meaningsInAside),
  ].filter(meaning => meaning !== 'filler');
}
