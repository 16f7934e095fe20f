import members from '../members.js';

export default {
  en: {
    did: {
      add: '%{actor} added %{member} to the roster.',
      change: '%{actor} changed the details of %{member}.',
      merge: '%{actor} merged the duplicate %{name} into %{member}.',
      delete: '%{actor} deleted %{name} from the roster.',
      erase: '%{actor} erased the personal details of a former member.',
    },
    fields: {
      name: 'Name',
      kana: 'Kana',
      email: 'E-mail',
      phone: 'Phone',
      kind: {
        label: 'Kind of membership',
        values: members.en.kind,
      },
      role: { label: 'Role', values: members.en.role },
      duties: {
        label: 'Duties',
        values: { door: 'Door helper', reports: 'Reader of reports' },
      },
      active: {
        label: 'Standing',
        values: { true: 'Active', false: 'Deactivated' },
      },
      exemptFromAttendance: 'Exemption from attendance',
      usuallyAbsent: members.en.usuallyAbsent,
      memberNumber: members.en.memberNumber,
      perfectSince: members.en.perfectSince,
      joinedOn: 'Joining date',
      leftOn: 'Leaving date',
      rejoinedOn: 'Rejoining date',
    },
  },
  ja: {
    did: {
      add: '%{actor}が%{member}を名簿に追加しました。',
      change: '%{actor}が%{member}の会員情報を変更しました。',
      merge: '%{actor}が、重複していた登録%{name}を%{member}に統合しました。',
      delete: '%{actor}が%{name}を名簿から削除しました。',
      erase: '%{actor}が、退会した方の個人情報を消去しました。',
    },
    fields: {
      name: '氏名',
      kana: 'ふりがな',
      email: 'メールアドレス',
      phone: '電話番号',
      kind: {
        label: '区分',
        values: members.ja.kind,
      },
      role: { label: '権限', values: members.ja.role },
      duties: {
        label: '担当',
        values: { door: '受付', reports: '出席報告の閲覧' },
      },
      active: { label: '在籍状況', values: { true: '在籍', false: '退会' } },
      exemptFromAttendance: '出席免除',
      usuallyAbsent: members.ja.usuallyAbsent,
      memberNumber: members.ja.memberNumber,
      perfectSince: members.ja.perfectSince,
      joinedOn: '入会日',
      leftOn: '退会日',
      rejoinedOn: '再入会日',
    },
  },
};
