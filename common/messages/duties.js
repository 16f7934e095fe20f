export default {
  en: {
    title: 'Duties',
    name: { door: 'Helps at the door', reports: 'Reads reports' },
    hint: {
      door: 'On an event’s day, may record its arrivals and visitors.',
      reports:
        'Sees who replied what, and everyone’s attendance, but not their comments.',
    },
    chairsManage: 'Chairs run their own committee',
    chairsManageHint:
      'Chairs and vice-chairs can make its events, polls, notices and papers, and see who answered what. Comments, and meetings that count for attendance, stay with the secretariat.',
    newSeries: 'New series',
    figures: 'Tallies and reports',
    reportHint: 'By member and by meeting',
    seeReplies: '%{time} · See the replies',
    leftAlone:
      'Any later meeting that counts for attendance or as a make-up, or is no longer your committee’s, stays as it is.',
  },
  ja: {
    title: '担当',
    name: { door: '受付を手伝う', reports: '集計・報告を閲覧する' },
    hint: {
      door: '開催当日に、来場者とビジターを記録できます。',
      reports:
        '出欠の回答と全員の出席状況を閲覧できます。コメントは表示されません。',
    },
    chairsManage: '委員長に委員会の運営を任せる',
    chairsManageHint:
      '委員長と副委員長が、担当委員会の予定・日程調整・お知らせ・資料を作成し、回答を確認できます。コメントと、出席率の対象になる会合は、事務局だけが扱います。',
    newSeries: '予定を\n一括作成',
    figures: '集計・報告',
    reportHint: '会員別・例会別の出席率',
    seeReplies: '%{time}・回答を確認',
    leftAlone:
      '以降の回のうち、出席率やメークアップの対象になるものと、担当委員会以外のものは、そのまま残ります。',
  },
};
