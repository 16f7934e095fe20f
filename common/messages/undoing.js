export default {
  en: {
    run: 'They run from %{from} to %{to}.',
    restore: {
      label: 'Restore event',
      which: 'Restore which meetings?',
      scope: {
        one: 'This one',
        following: 'This and the later ones cancelled with it',
      },
      question: {
        one: 'Restore this event?',
        other: 'Restore %{count} meetings?',
      },
      action: { one: 'Restore', other: 'Restore %{count} meetings' },
      stands: 'Replies are kept, and coming reminders are sent as planned.',
      invitesAt: {
        one: 'The invitation goes on %{time}.',
        other: '%{count} invitations go as planned, the first on %{time}.',
      },
      deadlinePassed:
        'The reply deadline for %{day} has passed. To take replies, edit it afterwards.',
      doubled: '“%{title}” is also on the calendar for %{day}.',
      done: 'Restored',
    },
    delete: {
      label: 'Delete event',
      which: 'Delete which meetings?',
      scope: { one: 'This one', following: 'This and following' },
      question: {
        one: 'Delete this event?',
        other: 'Delete %{count} meetings?',
      },
      action: {
        one: 'Delete for good',
        other: 'Delete %{count} meetings for good',
      },
      leaves: {
        one: 'It leaves everyone’s calendar. This cannot be undone.',
        other: 'They leave everyone’s calendar. This cannot be undone.',
      },
      replies: {
        one: '1 reply is deleted.',
        other: '%{count} replies are deleted.',
      },
      records: {
        one: '1 attendance record is deleted.',
        other: '%{count} attendance records are deleted.',
      },
      documents: {
        one: '1 attached file stays in Documents, for the same readers.',
        other:
          '%{count} attached files stay in Documents, for the same readers.',
      },
      polls:
        'Its date poll is closed, and keeps its answers. You can fix another date there.',
      done: 'Deleted',
    },
    reopen: {
      label: 'Reopen meeting',
      question: 'Reopen this meeting?',
      action: 'Reopen',
      sheetStays:
        'It goes back to “Not closed”, so that you can move, cancel or delete it. The sheet keeps every tick, and nobody is told.',
      leavesRates: 'Until you close it again, it is in nobody’s rate.',
      makeups: {
        one: '1 make-up stops covering it, and may cover another absence.',
        other:
          '%{count} make-ups stop covering it, and may cover other absences.',
      },
      done: 'Reopened',
    },
  },
  ja: {
    run: '%{from}から%{to}までが対象です。',
    restore: {
      label: '中止を取り消す',
      which: 'どの回の中止を取り消しますか？',
      scope: {
        one: 'この回のみ',
        following: 'この回と、一緒に中止した以降の回',
      },
      question: {
        one: '中止を取り消して開催しますか？',
        other: '%{count}回分の中止を取り消しますか？',
      },
      action: { one: '開催に戻す', other: '%{count}回分を開催に戻す' },
      stands:
        'これまでの回答はそのまま有効です。今後の再案内も予定どおり送ります。',
      invitesAt: {
        one: '案内は%{time}に送ります。',
        other: '%{count}回分の案内は、%{time}から順に予定どおり送ります。',
      },
      deadlinePassed:
        '%{day}の回答期限は過ぎています。回答を受け付けるには、このあと期限を変更してください。',
      doubled: '%{day}には「%{title}」も予定されています。',
      done: '開催に戻しました',
    },
    delete: {
      label: '予定を削除',
      which: 'どの回を削除しますか？',
      scope: { one: 'この回のみ', following: 'この回以降すべて' },
      question: {
        one: 'この予定を削除しますか？',
        other: '%{count}回分を削除しますか？',
      },
      action: { one: '完全に削除', other: '%{count}回分を完全に削除' },
      leaves: {
        one: '全員の予定表から消えます。元には戻せません。',
        other: 'いずれも全員の予定表から消えます。元には戻せません。',
      },
      replies: {
        one: '回答1件も削除します。',
        other: '回答%{count}件も削除します。',
      },
      records: {
        one: '出席簿の記録1件も削除します。',
        other: '出席簿の記録%{count}件も削除します。',
      },
      documents: {
        one: '添付資料1件は、公開範囲を変えずに「資料」に残ります。',
        other: '添付資料%{count}件は、公開範囲を変えずに「資料」に残ります。',
      },
      polls:
        'もとの日程調整は、回答を残して締め切ります。別の候補日に決定し直せます。',
      done: '削除しました',
    },
    reopen: {
      label: '出欠の確定を取り消す',
      question: '出欠の確定を取り消しますか？',
      action: '未確定に戻す',
      sheetStays:
        '「未確定」に戻り、延期・中止・削除ができるようになります。出席簿の入力はすべて残ります。会員には通知しません。',
      leavesRates: '改めて確定するまで、出席率には含まれません。',
      makeups: {
        one: 'この回に充当中のメークアップ1件は外れ、ほかの欠席があればそちらに充当されます。',
        other:
          'この回に充当中のメークアップ%{count}件は外れ、ほかの欠席があればそちらに充当されます。',
      },
      done: '未確定に戻しました',
    },
  },
};
