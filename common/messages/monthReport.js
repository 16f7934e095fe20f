export default {
  en: {
    title: 'Monthly report',
    hint: 'Membership and attendance, for the district',
    fileName: 'Monthly report %{month}',
    joined: 'Who joined',
    left: 'Who left',
    reasons: {
      joined: {
        rejoined: 'Rejoined',
        honorary: 'Was an honorary member',
        staff: 'Was office staff',
      },
      left: {
        undated: 'Leaving date not known',
        honorary: 'Became an honorary member',
        staff: 'Became office staff',
      },
    },
    toCome: {
      one: '1 meeting of this month is still to come.',
      other: '%{count} meetings of this month are still to come.',
    },
    undated:
      'No leaving date is recorded for %{names}. They count only as far as their last attendance record, if any, so the numbers of members may change.',
    explained:
      'Average attendance is the mean of the meetings’ rates after make-ups. The club rate takes all attendances together. Honorary members and office staff are in no figure.',
    todo: 'District report for %{month}',
    ready: 'Ready to copy',
    waits: {
      one: '1 meeting is not closed yet',
      other: '%{count} meetings are not closed yet',
    },
    markSent: 'Mark as sent',
    sentOn: 'Marked as sent on %{date}',
    markUnsent: 'Mark as not sent',
  },
  ja: {
    title: '月次報告',
    hint: '地区へ報告する会員数と出席率',
    fileName: '月次報告 %{month}',
    joined: '入会者',
    left: '退会者',
    reasons: {
      joined: {
        rejoined: '再入会',
        honorary: '名誉会員から変更',
        staff: '事務局職員から変更',
      },
      left: {
        undated: '退会日不明',
        honorary: '名誉会員へ変更',
        staff: '事務局職員へ変更',
      },
    },
    toCome: {
      one: 'この月には、これから開催される例会が1件あります。',
      other: 'この月には、これから開催される例会が%{count}件あります。',
    },
    undated:
      '退会日が未入力の方がいます（%{names}）。出欠の記録がある最後の日までを在籍として数えているため、会員数が変わる場合があります。',
    explained:
      '平均出席率は、各例会の修正出席率の平均です。クラブの出席率は、延べ人数から計算します。名誉会員と事務局職員は、どの数字にも含まれません。',
    todo: '%{month}の地区への報告',
    ready: 'コピーして提出できます',
    waits: {
      one: '出欠が未確定の例会が1件あります',
      other: '出欠が未確定の例会が%{count}件あります',
    },
    markSent: '提出済みにする',
    sentOn: '%{date}に提出済みにしました',
    markUnsent: '未提出に戻す',
  },
};
