export default {
  en: {
    title: 'Attendance sheet',
    status: { scheduled: 'Not closed', held: 'Closed', cancelled: 'Cancelled' },
    hint: {
      early:
        'Arrivals are taken at the door. This sheet is for closing the meeting, once it has started.',
      fromArrivals:
        'Those who arrived at the door are marked present. Correct any mistake, then close the meeting.',
      fromReplies:
        'The door was not used, so those who replied Attend are marked present. Correct any mistake, then close the meeting.',
      reopened:
        'This meeting was reopened, with its records as they were. Close it again when they are right.',
      held: 'To correct it, tap a member and save.',
      cancelled: 'A cancelled event has no attendance to record.',
    },
    notCounted: 'This event does not count towards rates.',
    reply: {
      attend: 'Replied: attend',
      absent: 'Replied: absent',
      none: 'No reply',
    },
    arrivedAt: 'Arrived %{time}',
    overlooked: 'Arrived, but not marked present: %{names}',
    awaited: {
      missing: {
        one: '1 member was expected, and did not arrive.',
        other: '%{count} members were expected, and did not arrive.',
      },
      assumed: {
        one: '1 member was expected without replying. That marks nobody present.',
        other:
          '%{count} members were expected without replying. That marks nobody present.',
      },
    },
    markPresent: {
      zero: 'All seen to',
      one: 'Mark 1 present',
      other: 'Mark all %{count} present',
    },
    tapsWait: {
      one: '1 tap at the door still waits on this device, and is not counted here.',
      other:
        '%{count} taps at the door still wait on this device, and are not counted here.',
    },
    otherDoors: 'First see that every other door device says “All taps saved”.',
    leftover: {
      here: 'Ticks made on this device before the update are shown here. They are not saved yet.',
      elsewhere:
        'This device holds attendance ticks from before the update. They are not saved yet.',
      open: 'See them on the sheet',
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
      'The meeting is recorded as held. You can still correct the sheet later.',
    correct: 'Save corrections',
    unsaved: 'Your corrections are not saved yet',
    saved: 'Attendance saved',
    discard: 'Discard changes',
    discardQuestion: 'Discard the changes that are not saved?',
  },
  ja: {
    title: '出席簿',
    status: { scheduled: '未確定', held: '確定済み', cancelled: '中止' },
    hint: {
      early:
        '来場は「受付」で記録します。この出席簿は、開始時刻を過ぎてから出欠の確定に使います。',
      fromArrivals:
        '受付を済ませた方を出席にしています。誤りがあれば直してから、出欠を確定してください。',
      fromReplies:
        '受付の記録がないため、「出席」と回答した方を出席にしています。誤りがあれば直してから、出欠を確定してください。',
      reopened:
        '確定を取り消した出席簿です。前回の記録が残っていますので、確認のうえ改めて確定してください。',
      held: '訂正するには、会員を押してから保存してください。',
      cancelled: '中止した予定の出欠は記録できません。',
    },
    notCounted: 'この予定は出席率に含まれません。',
    reply: { attend: '回答：出席', absent: '回答：欠席', none: '未回答' },
    arrivedAt: '%{time} 受付',
    overlooked: '受付済みで、出席になっていない方：%{names}',
    awaited: {
      missing: {
        one: '出席予定で、受付のない方が1名います。',
        other: '出席予定で、受付のない方が%{count}名います。',
      },
      assumed: {
        one: '未回答で出席見込みの方が1名います。見込みだけでは出席になりません。',
        other:
          '未回答で出席見込みの方が%{count}名います。見込みだけでは出席になりません。',
      },
    },
    markPresent: {
      zero: '全員入力済み',
      one: '1名を出席にする',
      other: '%{count}名全員を出席にする',
    },
    tapsWait: {
      one: '受付の入力1件がこの端末で送信待ちのため、人数に含まれていません。',
      other:
        '受付の入力%{count}件がこの端末で送信待ちのため、人数に含まれていません。',
    },
    otherDoors:
      'ほかの受付端末が「すべて保存済み」になっていることを、先にお確かめください。',
    leftover: {
      here: 'アプリの更新前にこの端末で入力した出欠を表示しています。まだ保存されていません。',
      elsewhere:
        'アプリの更新前に入力した出欠が、未保存のままこの端末に残っています。',
      open: '出席簿で確認する',
    },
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
    closeMessage: '開催済みとして記録します。確定した後でも訂正できます。',
    correct: '訂正を保存',
    unsaved: '訂正はまだ保存されていません',
    saved: '出欠を保存しました',
    discard: '入力を取り消す',
    discardQuestion: '保存していない入力を取り消しますか？',
  },
};
