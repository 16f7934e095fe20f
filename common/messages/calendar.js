export default {
  en: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    today: 'Today',
    backToToday: 'Go to today',
    marker: { meeting: 'Meeting', event: 'Event', poll: 'Fixed poll' },
    more: '+%{more} more',
    nothing: 'Nothing is planned on this day',
    next: 'Next: %{day}',
    newEvent: 'New event on this day',
    add: {
      title: 'Add to my calendar',
      isCopy: 'Your calendar gets a copy, which does not follow later changes.',
      seeFeed:
        'To have every event kept up to date, turn on the calendar feed on My page.',
      device: 'This device’s calendar',
      google: 'Google Calendar',
      failed:
        'Could not open the calendar. Check your connection, and try again',
    },
    feed: {
      title: 'Calendar feed',
      about:
        'See the club’s meetings in your own calendar app. Only titles, times and places are shared.',
      turnOn: 'Turn on the feed',
      howTo:
        'Add this address to your calendar app. It is shown only now. Keep it to yourself: anyone who has it can see the club’s dates.',
      subscribe: 'Add to my calendar',
      noApp: 'No calendar app opened. Copy the address and add it there',
      google: 'Add to Google Calendar',
      googleLimits:
        'Google Calendar takes this address only on a computer. Once added there, it shows on your phone too. A change can take a day to reach it, so check Tsudoi for the latest.',
      copy: 'Copy the address',
      copied: 'The address is copied',
      isOn: 'Your feed is on. Its address was shown only once, so get a new one to set up another calendar.',
      renew: 'Get a new address',
      renewQuestion: 'Get a new address?',
      turnOff: 'Turn off the feed',
      turnOffQuestion: 'Turn off the feed?',
      oldAddressEnds: 'Calendars that use your present address stop updating.',
      ended: 'The feed is off',
    },
  },
  ja: {
    previousMonth: '前の月',
    nextMonth: '次の月',
    today: '今日',
    backToToday: '今日に戻る',
    marker: { meeting: '例会', event: '行事', poll: '調整で決定' },
    more: 'ほか%{more}件',
    nothing: 'この日の予定はありません',
    next: '次の予定 %{day}',
    newEvent: 'この日に予定を作成',
    add: {
      title: 'カレンダーに追加',
      isCopy: '追加したあとの変更や中止は、カレンダーに反映されません。',
      seeFeed:
        'すべての予定を自動で更新するには、マイページの「カレンダー連携」をお使いください。',
      device: 'この端末のカレンダー',
      google: 'Googleカレンダー',
      failed:
        'カレンダーを開けませんでした。通信状況を確認して、もう一度お試しください',
    },
    feed: {
      title: 'カレンダー連携',
      about:
        'お使いのカレンダーアプリにクラブの予定を表示できます。連携されるのは名称・日時・会場だけです。',
      turnOn: '連携を始める',
      howTo:
        'このURLをカレンダーアプリに登録してください。表示は今回限りです。URLがあれば誰でも予定を見られるため、ほかの方には教えないでください。',
      subscribe: 'カレンダーに登録',
      noApp:
        'カレンダーアプリを開けませんでした。URLをコピーして登録してください',
      google: 'Googleカレンダーに登録',
      googleLimits:
        'Googleカレンダーへの登録は、パソコンからのみ行えます。登録後はスマートフォンにも表示されます。変更の反映には1日ほどかかることがあるため、最新の予定はTsudoiでご確認ください。',
      copy: 'URLをコピー',
      copied: 'URLをコピーしました',
      isOn: '連携中です。URLは再表示できないため、別のカレンダーに登録するときは再発行してください。',
      renew: 'URLを再発行',
      renewQuestion: 'URLを再発行しますか？',
      turnOff: '連携をやめる',
      turnOffQuestion: '連携をやめますか？',
      oldAddressEnds: '現在のURLを登録したカレンダーは更新されなくなります。',
      ended: '連携をやめました',
    },
  },
};
