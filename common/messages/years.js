export default {
  en: {
    earlier: 'Previous year',
    later: 'Next year',
    officers: 'Officers',
    prepare: 'Prepare next year',
    changeThis: 'Change this year',
    todo: 'It begins on %{date}',
    intro: {
      present: 'Changes start today. Past tallies stay as they are.',
      fresh:
        'This is a copy of this year. Change what differs, and it takes over by itself on %{date}.',
      prepared: 'It is prepared, and takes over by itself on %{date}.',
      offDay:
        'These seats were prepared before the fiscal year was changed, and still take over on %{planned}. Saving moves that to %{date}.',
    },
    this: 'This year',
    next: 'Next year',
    keepsDay:
      'The officers and committees already prepared still take over on %{date}. To move that day, save “Prepare next year” again afterwards.',
    lastsUntil:
      'Next year is already prepared, so a change of office or seat here lasts only until %{date}.',
    seeNext: 'Open next year',
    nobody: 'Nobody',
    addOffice: 'Add an office',
    office: 'Office',
    atPresent: 'Now',
    seatsOn: '%{committee}: %{seats}',
    several: 'More than one person',
    chosen: '%{count} chosen',
    clear: 'Untick all',
    done: 'Done',
    unseated: 'On no committee (%{count})',
    retireHint: 'To end a committee, retire it on its own page.',
    hasLeft: '%{role} (has left the club)',
  },
  ja: {
    earlier: '前の年度',
    later: '次の年度',
    officers: '役員',
    prepare: '次年度の準備',
    changeThis: '今年度の変更',
    todo: '%{date}から新年度です',
    intro: {
      present: '変更は本日から反映されます。過去の集計は変わりません。',
      fresh:
        '今年度の内容を写してあります。変わるところを直して保存すると、%{date}に自動で切り替わります。',
      prepared: '準備済みです。%{date}に自動で切り替わります。',
      offDay:
        '年度の開始月を変える前に準備した内容のため、%{planned}に切り替わる予定です。保存すると%{date}からに変わります。',
    },
    this: '今年度',
    next: '次年度',
    keepsDay:
      '準備済みの役員・委員会は、予定どおり%{date}に切り替わります。日付も変える場合は、このあと「次年度の準備」を保存し直してください。',
    lastsUntil:
      '次年度は準備済みのため、ここでの役職・委員の変更が有効なのは%{date}までです。',
    seeNext: '次年度を開く',
    nobody: '未定',
    addOffice: '役職を追加',
    office: '役職名',
    atPresent: '現任',
    seatsOn: '%{committee}：%{seats}',
    several: '2名以上を選ぶ',
    chosen: '%{count}名選択中',
    clear: 'すべて外す',
    done: '決定',
    unseated: '所属委員会のない会員（%{count}名）',
    retireHint: '委員会の廃止は、各委員会のページで行えます。',
    hasLeft: '%{role}（退会）',
  },
};
