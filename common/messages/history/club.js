import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import club from '../club.js';

const monthsIn = ({ localize }) =>
  Object.fromEntries(
    Array.from({ length: 12 }, (_, i) => [i + 1, localize.month(i)]),
  );

export default {
  en: {
    did: { change: '%{actor} changed the club’s settings.' },
    fields: {
      name: club.en.name,
      language: { label: club.en.language, values: club.en.languages },
      fiscalYearStartMonth: {
        label: 'First month of the fiscal year',
        values: monthsIn(enUS),
      },
      makeupWindowDays: {
        label: 'Time allowed for a make-up',
        count: {
          one: '1 day before or after',
          other: '%{count} days before or after',
        },
        none: 'the same fiscal year',
      },
      exemptCountWhenPresent: 'Counting exempt members when present',
      chairsManage: 'Letting chairs run their own committee',
      officeEmail: club.en.officeEmail,
      officePhone: club.en.officePhone,
      officeFax: club.en.officeFax,
    },
  },
  ja: {
    did: { change: '%{actor}がクラブの設定を変更しました。' },
    fields: {
      name: club.ja.name,
      language: { label: club.ja.language, values: club.ja.languages },
      fiscalYearStartMonth: { label: club.ja.yearStarts, values: monthsIn(ja) },
      makeupWindowDays: {
        label: club.ja.window,
        count: { one: '前後1日', other: '前後%{count}日' },
        none: club.ja.withinYear,
      },
      exemptCountWhenPresent: '出席免除の会員の出席を数える設定',
      chairsManage: '委員長が委員会を運営できる設定',
      officeEmail: club.ja.officeEmail,
      officePhone: club.ja.officePhone,
      officeFax: club.ja.officeFax,
    },
  },
};
