import attendanceBook from './attendanceBook.js';
import bulletinFigures from './bulletinFigures.js';
import door from './door.js';
import makeupCard from './makeupCard.js';
import monthReport from './monthReport.js';
import report from './report.js';
import sheet from './sheet.js';
import visitors from './visitors.js';

export default {
  en: {
    door: door.en,
    visitors: visitors.en,
    sheet: sheet.en,
    report: report.en,
    monthReport: monthReport.en,
    bulletin: bulletinFigures.en,
    book: attendanceBook.en,
    card: makeupCard.en,
    yours: 'Your attendance',
    yoursThisYear: 'Your attendance this year',
    firstDay: 'First day',
    lastDay: 'Last day',
    exempt: 'Exempt',
    result: {
      present: 'Present',
      absent: 'Absent',
      excused: 'Excused',
      madeUp: 'Made up',
    },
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
    door: door.ja,
    visitors: visitors.ja,
    sheet: sheet.ja,
    report: report.ja,
    monthReport: monthReport.ja,
    bulletin: bulletinFigures.ja,
    book: attendanceBook.ja,
    card: makeupCard.ja,
    yours: 'あなたの出席状況',
    yoursThisYear: '今年度の出席率',
    firstDay: '開始日',
    lastDay: '終了日',
    exempt: '出席免除',
    result: {
      present: '出席',
      absent: '欠席',
      excused: '公欠',
      madeUp: 'メークアップ',
    },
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
