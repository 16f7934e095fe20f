import { expect, test } from '@playwright/test';
import { readColumns } from '../../server/rules/roster/columns.js';
import { findTable } from '../../server/rules/roster/table.js';

/** The columns that are imported, as `{heading: field}`. */
const recognised = (...lines) =>
  Object.fromEntries(
    readColumns(findTable({ rows: lines.map(line => line.split(',')) }))
      .filter(({ field }) => field !== 'ignored')
      .map(({ heading, field }) => [heading, field]),
  );

const PHRASINGS = {
  name: 'NAME|Full name|Member Name|member_name|Member’s name|Display Name|Name (Last/First)|First and last name|氏　名|お名前|会員名|会員氏名|氏名（漢字）|氏名 ※必須',
  familyName:
    'Last Name|Surname|family_name|LastName|Nachname|姓|氏名(姓)|名前（姓）|苗字',
  givenName: 'First Name|Given name|Forename(s)|Vorname|名|氏名(名)',
  kana: 'ﾌﾘｶﾞﾅ|ふりがな|氏名カナ|氏名（フリガナ）|よみ|会員名カナ|Kana|Phonetic name',
  familyKana:
    'セイ|姓フリガナ|フリガナ(姓)|Family Name Yomi|Phonetic Last Name',
  givenKana: 'メイ|名（カナ）|よみ（名）|Given Name Yomi',
  email:
    'E-mail|EMAIL ADDRESS|Ｅ－ｍａｉｌ|Personal Email|E-mail 1 - Value|Email (for the bulletin)|Eメール|電子メール アドレス|携帯メール|PCメールアドレス',
  phone:
    'Tel.|Phone #|Mobile|Cell Phone|Telephone No.|Phone (home)|Work phone|ＴＥＬ|携帯電話番号|自宅TEL|連絡先電話番号',
  position: 'Position|Club Role|Office held in club|役職|役職名|クラブ役職',
  committees:
    'Committee|Committee(s)|Committee 2|Group participation|所属委員会|委員会名',
  joinedOn:
    'Joined|Join Date|Date of joining|Member since|Admission date|Membership start date|joinedOn|doj|入会日|入会年月日（和暦）',
  leftOn: 'Date left|Termination Date|Leaving date|退会日|退会年月日',
  status: 'Status|Member Type|Membership status|Active|区分|会員種別|在籍状況',
  exempt: 'Exempt|Excused|Exempt from attendance|出席免除|出席規定適用免除',
  memberNumber: 'Member ID|Membership No.|Member #|Rotary ID|会員番号|会員No.',
  perfectSince:
    'Perfect attendance since|Years of perfect attendance|皆出席年数',
  seatRole: 'Committee role|委員会役職',
  ignored: `Spouse Name|Partner First Name|Name of spouse|Email (spouse)|Spouse's e-mail|Emergency Contact Phone
    |Company Name|Company Main Phone|Club Name|Nickname|Preferred name|Username|Sponsor Name|Name Prefix|Assistant's Phone
    |Fax|Phone (fax)|Date of Birth|Renewal date|Job Title|Organization Title|E-mail Type|E-mail Display Name
    |Phone 1 - Label|Mailing address|Subscribed to emails|Group Membership|配偶者氏名|氏名（配偶者）
    |連名1(名)|緊急連絡先|電話（緊急時）|会社名|会社名フリガナ|勤務先電話番号|FAX番号|生年月日|クラブ名|旧姓`,
};

for (const [field, headings] of Object.entries(PHRASINGS)) {
  test(`headings that mean ${field}`, () => {
    for (const heading of headings.split(/\s*\|/)) {
      const [found = 'ignored'] = Object.values(recognised(heading));
      expect.soft(found, heading).toBe(field);
    }
  });
}

test('Outlook’s honorific and job title are not positions', () => {
  expect(
    recognised(
      'Title,First Name,Last Name,Company,Job Title,Business Fax,Mobile Phone,E-mail Address,E-mail Type',
      'Dr.,Pia,Quenby,Acme,President,202-555-0100,202-555-0101,pia@example.org,SMTP',
    ),
  ).toEqual({
    'First Name': 'givenName',
    'Last Name': 'familyName',
    'Mobile Phone': 'phone',
    'E-mail Address': 'email',
  });
  expect(
    recognised(
      '肩書き,名,姓,敬称,会社名,部署,役職,会社代表電話,姓フリガナ,名前フリガナ',
      ',一郎,山﨑,様,例商事,営業部,部長,03-0000-0000,ヤマザキ,イチロウ',
    ),
  ).toEqual({
    名: 'givenName',
    姓: 'familyName',
    姓フリガナ: 'familyKana',
    名前フリガナ: 'givenKana',
  });
});

test('the kana after a company’s name is the company’s', () => {
  const table = findTable({
    rows: [['会社名', 'フリガナ', '氏名', 'フリガナ']],
  });
  expect(readColumns(table).map(({ field }) => field)).toEqual([
    'ignored',
    'ignored',
    'name',
    'kana',
  ]);
});

test('a heading merged over others is part of them, and a title is not', () => {
  expect(recognised('緊急連絡先,,氏名,,入会日', '氏名,電話,姓,名,')).toEqual({
    '氏名 姓': 'familyName',
    '氏名 名': 'givenName',
    入会日: 'joinedOn',
  });
  expect(recognised('氏名,,電話,入会日', '姓,名,,')).toEqual({
    '氏名 姓': 'familyName',
    '氏名 名': 'givenName',
    電話: 'phone',
    入会日: 'joinedOn',
  });
  expect(recognised('Committee members', 'Name,Phone')).toEqual({
    Name: 'name',
    Phone: 'phone',
  });
});

test('a vague heading is settled by what is under it', () => {
  expect(
    recognised('Member,Title,Contact', 'Pia Quenby,Treasurer,pia@example.org'),
  ).toEqual({
    Member: 'name',
    Title: 'position',
    Contact: 'email',
  });
  expect(recognised('Name,Member,Address', 'Pia Quenby,Yes,1 Quay St')).toEqual(
    { Name: 'name' },
  );
  expect(
    recognised(
      'Name,Preferred Phone,Primary Email',
      'Pia,Home,pia@example.org',
    ),
  ).toEqual({ Name: 'name', 'Primary Email': 'email' });
  expect(recognised('氏名,,備考', '山﨑,一郎,')).toEqual({
    氏名: 'familyName',
    '': 'givenName',
  });
  expect(recognised('Surname,Name', 'Quenby,Pia')).toEqual({
    Surname: 'familyName',
    Name: 'givenName',
  });
  expect(recognised('Surname,Name', 'Quenby,Pia Quenby')).toEqual({
    Surname: 'familyName',
    Name: 'name',
  });
});
