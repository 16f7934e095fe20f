export default {
  en: {
    title: 'Attendance sheet',
    status: { scheduled: 'Not closed', held: 'Closed', cancelled: 'Cancelled' },
    hint: {
      early:
        'Tap members as they arrive. You can close the meeting once it has started.',
      scheduled:
        'Tap a member to tick or untick. Ticks stay on this device until you close the meeting.',
      reopened:
        'This meeting was reopened, with its ticks as they were. Close it again when they are right.',
      held: 'To correct it, tap a member and save.',
      cancelled: 'A cancelled event has no attendance to record.',
    },
    notCounted: 'This event does not count towards rates.',
    reply: {
      attend: 'Replied: attend',
      absent: 'Replied: absent',
      none: 'No reply',
    },
    options: 'More choices for %{name}',
    optionsHint:
      'An excused meeting is left out of every rate. An exempt member keeps a rate of their own, and never lowers the club’s.',
    makeExempt: 'Exempt at this meeting',
    endExempt: 'Not exempt at this meeting',
    leftOut: {
      one: '1 member who joined later is not listed.',
      other: '%{count} members who joined later are not listed.',
    },
    add: 'Add to the sheet',
    addAll: 'Add all %{count}',
    close: 'Close meeting',
    closeQuestion: 'Close this meeting?',
    closeMessage:
      '%{totals}\nThe meeting is recorded as held. You can still correct the sheet later.',
    correct: 'Save corrections',
    unsaved: 'Your corrections are not saved yet',
    saved: 'Attendance saved',
    discard: 'Discard ticks',
    discardQuestion: 'Discard the ticks that are not saved?',
  },
  ja: {
    title: '出席簿',
    status: { scheduled: '未確定', held: '確定済み', cancelled: '中止' },
    hint: {
      early: '来場した会員を押してください。開始時刻になると確定できます。',
      scheduled:
        '会員を押すと出欠が切り替わります。確定するまで、入力はこの端末に残ります。',
      reopened:
        '確定を取り消した出席簿です。前回の入力が残っていますので、確認のうえ改めて確定してください。',
      held: '訂正するには、会員を押してから保存してください。',
      cancelled: '中止した予定の出欠は記録できません。',
    },
    notCounted: 'この予定は出席率に含まれません。',
    reply: { attend: '回答：出席', absent: '回答：欠席', none: '未回答' },
    options: '%{name}さんのその他の選択肢',
    optionsHint:
      '公欠はどの出席率にも含めません。出席免除の会員は、本人の出席率は計算しますが、欠席してもクラブの出席率は下がりません。',
    makeExempt: 'この回を出席免除にする',
    endExempt: 'この回の出席免除を外す',
    leftOut: {
      one: '後から入会した1名は載っていません。',
      other: '後から入会した%{count}名は載っていません。',
    },
    add: '出席簿に追加',
    addAll: '%{count}名全員を追加',
    close: '出欠を確定',
    closeQuestion: '出欠を確定しますか？',
    closeMessage:
      '%{totals}\n開催済みとして記録します。確定した後でも訂正できます。',
    correct: '訂正を保存',
    unsaved: '訂正はまだ保存されていません',
    saved: '出欠を保存しました',
    discard: '入力を取り消す',
    discardQuestion: '保存していない入力を取り消しますか？',
  },
};
