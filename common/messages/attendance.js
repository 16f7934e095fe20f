import attendanceBook from './attendanceBook.js';
import onHome from './attendanceOnHome.js';
import bulletinFigures from './bulletinFigures.js';
import makeupCard from './makeupCard.js';
import monthReport from './monthReport.js';
import report from './report.js';
import sheet from './sheet.js';
import visitors from './visitors.js';

export default {
  en: {
    ...onHome.en,
    visitors: visitors.en,
    sheet: sheet.en,
    report: report.en,
    monthReport: monthReport.en,
    bulletin: bulletinFigures.en,
    book: attendanceBook.en,
    card: makeupCard.en,
    yours: 'Your attendance',
    firstDay: 'First day',
    lastDay: 'Last day',
    exempt: 'Exempt',
    counts: {
      present: '%{present}\u00a0present',
      absent: '%{absent}\u00a0absent',
      absentMadeUp: '%{absent}\u00a0absent (%{madeUp} made up)',
      excused: '%{excused}\u00a0excused',
    },
    madeUpAt: 'At %{club}, %{day}',
    noMeetings: 'No meetings in this period',
    noMeetingsHint: 'A meeting counts once the secretariat has closed it.',
    todo: {
      title: 'To do',
      close: 'Close “%{title}”',
      review: { one: 'Review 1 make-up', other: 'Review %{count} make-ups' },
      oldest: 'Oldest from %{day}',
    },
  },
  ja: {
    ...onHome.ja,
    visitors: visitors.ja,
    sheet: sheet.ja,
    report: report.ja,
    monthReport: monthReport.ja,
    bulletin: bulletinFigures.ja,
    book: attendanceBook.ja,
    card: makeupCard.ja,
    yours: 'あなたの出席状況',
    firstDay: '開始日',
    lastDay: '終了日',
    exempt: '出席免除',
    counts: {
      present: '出席\u00a0%{present}',
      absent: '欠席\u00a0%{absent}',
      absentMadeUp: '欠席\u00a0%{absent}（うちメークアップ %{madeUp}）',
      excused: '公欠\u00a0%{excused}',
    },
    madeUpAt: '%{day} %{club}',
    noMeetings: 'この期間の例会はありません',
    noMeetingsHint: '事務局が出欠を確定した例会から集計されます。',
    todo: {
      title: '未処理',
      close: '「%{title}」の出欠を確定',
      review: {
        one: 'メークアップの承認待ち 1件',
        other: 'メークアップの承認待ち %{count}件',
      },
      oldest: '%{day}の分から',
    },
  },
};
