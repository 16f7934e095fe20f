export default {
  en: {
    title: 'Time with the club',
    since: 'Since %{from}',
    untilUnknown: 'From %{from}. The last day is not known',
    withdrew: 'Withdrew before joining on %{from}',
    leftOn: 'Last day with the club',
    leftOnHint:
      'They stay in replies and sheets through this day. Closed sheets do not change.',
    askLeftOn: 'When did %{name} leave?',
    askLeftOnHint: 'Enter their last day as a member',
    rejoinQuestion: 'Take %{name} back?',
    rejoinedOn: 'Rejoined on',
    rejoinedOnHint:
      'Their last day was %{date}. If they never left, give that same day.',
    correct: 'Correct dates and kinds',
    correctHint:
      'Replies, reports and open sheets follow these dates. You are asked before a closed sheet changes.',
    period: 'Period %{number}',
    openHint: 'Leave it blank if this period goes on.',
    unknownHint:
      'Not known yet. Until it is, they count through their last attendance record.',
    addPeriod: 'Add a period',
    removePeriod: 'Remove this period',
    activates:
      'A period has no last day, so saving makes %{name} active, and able to sign in.',
    deactivates:
      'Every period has ended, so saving deactivates %{name} and signs them out.',
    amendQuestion: 'Correct closed sheets too?',
    amend: 'Save and correct the sheets',
    keepSheets: 'Save and leave the sheets',
    noSheetChanges: 'No closed sheet or past rate changes.',
    sheetChanges: {
      one: '1 closed sheet would change.',
      other: '%{count} closed sheets would change.',
    },
    change: {
      removed: '%{day}: taken off (was %{result})',
      honorary: '%{day}: counts as honorary',
      member: '%{day}: counts as a regular member',
    },
    rateChange: 'Club rate, %{year}:\n%{before} → %{after}',
    never: 'Never a member',
    neverHint:
      'For office staff who were entered as a member by mistake. You see its effect first.',
    neverQuestion: 'Was %{name} never a member?',
    neverMessage:
      'They become office staff from their first day, and leave every tally, sheet and rate. Their sign-in and role stay as they are.',
    neverAction: 'Make office staff',
    mustEnd: 'Only the latest period can be without a last day',
    overlaps: 'This must be after the last day of the period before',
    joinsAfterLeaving: 'This cannot be after the day they left',
    leavesBeforeJoining: 'This cannot be before the day they joined',
    leavesInFuture: 'The last day as a member cannot be in the future',
    rejoinsBeforeLeaving: 'This cannot be before the day they left',
    hasNotLeft: 'Only someone who is deactivated has a leaving date',
    neverLeft: 'Only someone who left and came back has a rejoining date',
    kindOfFormer: 'A change of kind starts today, so make them active first',
  },
  ja: {
    title: '在籍期間',
    since: '%{from}〜',
    untilUnknown: '%{from}〜（退会日は未入力）',
    withdrew: '入会日（%{from}）より前に辞退',
    leftOn: '退会日（在籍最終日）',
    leftOnHint:
      'この日までの出欠の集計と出席簿には残ります。確定済みの出席簿は変わりません。',
    askLeftOn: '%{name}さんの退会日を入力',
    askLeftOnHint: '在籍していた最後の日が未入力です',
    rejoinQuestion: '%{name}さんを在籍に戻しますか？',
    rejoinedOn: '再入会日',
    rejoinedOnHint:
      '退会日は%{date}です。退会が誤りだった場合は、同じ日を指定してください。',
    correct: '在籍期間を訂正',
    correctHint:
      '出欠の集計、出席報告、未確定の出席簿に反映されます。確定済みの出席簿は、変更する前に確認します。',
    period: '期間%{number}',
    openHint: '現在も続いている場合は空欄にします。',
    unknownHint:
      '未入力です。入力されるまでは、最後の出欠記録の日まで在籍として扱います。',
    addPeriod: '期間を追加',
    removePeriod: 'この期間を削除',
    activates:
      '終了日のない期間があるため、保存すると%{name}さんは在籍に戻り、ログインできるようになります。',
    deactivates:
      'すべての期間が終了しているため、保存すると%{name}さんは退会となり、ログアウトされます。',
    amendQuestion: '確定済みの出席簿も訂正しますか？',
    amend: '出席簿も訂正して保存',
    keepSheets: '出席簿は変えずに保存',
    noSheetChanges: '確定済みの出席簿と、これまでの出席率は変わりません。',
    sheetChanges: {
      one: '確定済みの出席簿1件が変わります。',
      other: '確定済みの出席簿%{count}件が変わります。',
    },
    change: {
      removed: '%{day}：%{result}の記録を削除',
      honorary: '%{day}：名誉会員として集計',
      member: '%{day}：正会員として集計',
    },
    rateChange: 'クラブの出席率（%{year}）\n%{before} → %{after}',
    never: 'はじめから会員ではない',
    neverHint:
      '事務局職員を誤って会員として登録していた場合に使います。変更の前に影響を確認できます。',
    neverQuestion: '%{name}さんを、はじめから事務局職員として扱いますか？',
    neverMessage:
      '過去の分も含め、出欠の集計・出席簿・出席率から外れます。ログインと権限は変わりません。',
    neverAction: '事務局職員にする',
    mustEnd: '終了日を空欄にできるのは、最後の期間だけです',
    overlaps: '前の期間の終了日より後の日付にしてください',
    joinsAfterLeaving: '退会日より後の日付にはできません',
    leavesBeforeJoining: '入会日より前の日付にはできません',
    leavesInFuture: '退会日に未来の日付は指定できません',
    rejoinsBeforeLeaving: '退会日より前の日付にはできません',
    hasNotLeft: '退会日は、退会した方にのみ指定できます',
    neverLeft: '再入会日は、退会後に戻った方にのみ指定できます',
    kindOfFormer: '区分の変更は本日からの適用です。先に在籍に戻してください',
  },
};
