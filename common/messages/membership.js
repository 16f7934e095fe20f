export default {
  en: {
    joinsAfterLeaving: 'This cannot be after the day they left',
    leavesBeforeJoining: 'This cannot be before the day they joined',
    leavesInFuture: 'The last day as a member cannot be in the future',
    rejoinsBeforeLeaving: 'This cannot be before the day they left',
    hasNotLeft: 'Only someone who is deactivated has a leaving date',
    neverLeft: 'Only someone who left and came back has a rejoining date',
    kindOfFormer: 'A change of kind starts today, so make them active first',
  },
  ja: {
    joinsAfterLeaving: '退会日より後の日付にはできません',
    leavesBeforeJoining: '入会日より前の日付にはできません',
    leavesInFuture: '退会日に未来の日付は指定できません',
    rejoinsBeforeLeaving: '退会日より前の日付にはできません',
    hasNotLeft: '退会日は、退会した方にのみ指定できます',
    neverLeft: '再入会日は、退会後に戻った方にのみ指定できます',
    kindOfFormer: '区分の変更は本日からの適用です。先に在籍に戻してください',
  },
};
