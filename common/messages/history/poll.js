export default {
  en: {
    did: {
      add: '%{actor} created the poll %{title}.',
      change: '%{actor} changed the poll %{title}.',
      delete: '%{actor} deleted the poll %{title}.',
      fix: '%{actor} fixed the poll %{title} for %{startsAt}.',
      unfix:
        '%{actor} left the poll %{title} with no date, by deleting its event.',
      invite: {
        one: '%{actor} invited 1 imported member to the poll %{title}.',
        other:
          '%{actor} invited %{count} imported members to the poll %{title}.',
      },
    },
    fields: {
      title: 'Title',
      committeeId: 'Audience',
      candidatesAt: 'Dates offered',
      closesAt: 'Closing time',
      description: 'Description',
    },
  },
  ja: {
    did: {
      add: '%{actor}が日程調整%{title}を作成しました。',
      change: '%{actor}が日程調整%{title}を変更しました。',
      delete: '%{actor}が日程調整%{title}を削除しました。',
      fix: '%{actor}が日程調整%{title}を%{startsAt}に決定しました。',
      unfix:
        '%{actor}が予定を削除したため、日程調整%{title}は未決定に戻りました。',
      invite: {
        one: '%{actor}が日程調整%{title}の案内を未案内の1名に送りました。',
        other:
          '%{actor}が日程調整%{title}の案内を未案内の%{count}名に送りました。',
      },
    },
    fields: {
      title: '件名',
      committeeId: '対象',
      candidatesAt: '候補日',
      closesAt: '回答期限',
      description: '説明',
    },
  },
};
