import events from '../events.js';
import numbering from '../numbering.js';

export default {
  en: {
    did: {
      add: '%{actor} created %{event}.',
      addInSeries: '%{actor} created %{event} as part of a series.',
      change: '%{actor} changed %{event}.',
      renumber: '%{actor} renumbered %{event}.',
      cancel: '%{actor} cancelled %{event}.',
      restore: '%{actor} restored %{event}.',
      reopen: '%{actor} reopened %{event}.',
      delete: '%{actor} deleted %{event}.',
      remind: {
        one: '%{actor} sent 1 member a reminder of %{event}.',
        other: '%{actor} sent %{count} members a reminder of %{event}.',
      },
      invite: {
        one: '%{actor} invited 1 imported member to %{event}.',
        other: '%{actor} invited %{count} imported members to %{event}.',
      },
    },
    fields: {
      type: { label: 'Type', values: events.en.type },
      title: 'Title',
      number: { label: numbering.en.label, count: numbering.en.value },
      committeeId: { label: 'Audience', none: 'the whole club' },
      startsAt: 'Start',
      endsAt: 'End',
      deadlineAt: 'Reply deadline',
      inviteAt: { label: 'Invitation time', none: 'at once' },
      place: 'Place',
      agenda: 'Agenda',
      questions: 'Questions',
      countsForAttendance: {
        label: 'Attendance',
        values: { true: 'Counted in rates', false: 'Not counted in rates' },
      },
      countsAsMakeup: 'Counts as a make-up',
      reminderOffsetsHours: {
        label: 'Reminders before the deadline',
        count: events.en.hours,
      },
      expectSilent: {
        label: events.en.withoutReply,
        values: events.en.silence,
      },
      status: {
        label: 'Status',
        values: {
          scheduled: 'Scheduled',
          held: 'Held',
          cancelled: 'Cancelled',
        },
      },
    },
  },
  ja: {
    did: {
      add: '%{actor}が%{event}を作成しました。',
      addInSeries: '%{actor}が一括作成で%{event}を作成しました。',
      change: '%{actor}が%{event}を変更しました。',
      renumber: '%{actor}が%{event}の回数を振り直しました。',
      cancel: '%{actor}が%{event}を中止しました。',
      restore: '%{actor}が%{event}の中止を取り消しました。',
      reopen: '%{actor}が%{event}の出欠の確定を取り消しました。',
      delete: '%{actor}が%{event}を削除しました。',
      remind: {
        one: '%{actor}が%{event}の再案内を1名に送りました。',
        other: '%{actor}が%{event}の再案内を%{count}名に送りました。',
      },
      invite: {
        one: '%{actor}が%{event}の案内を未案内の1名に送りました。',
        other: '%{actor}が%{event}の案内を未案内の%{count}名に送りました。',
      },
    },
    fields: {
      type: { label: '種類', values: events.ja.type },
      title: '名称',
      number: { label: numbering.ja.label, count: numbering.ja.value },
      committeeId: { label: '対象', none: '全会員' },
      startsAt: '開始',
      endsAt: '終了',
      deadlineAt: '回答期限',
      inviteAt: { label: '案内を送る日時', none: '保存と同時' },
      place: '会場',
      agenda: 'プログラム',
      questions: '質問',
      countsForAttendance: {
        label: '出席率の計算',
        values: { true: '対象', false: '対象外' },
      },
      countsAsMakeup: 'メークアップの対象',
      reminderOffsetsHours: {
        label: events.ja.reminders,
        count: events.ja.hours,
      },
      expectSilent: {
        label: events.ja.withoutReply,
        values: events.ja.silence,
      },
      status: {
        label: '状態',
        values: { scheduled: '開催予定', held: '開催済み', cancelled: '中止' },
      },
    },
  },
};
