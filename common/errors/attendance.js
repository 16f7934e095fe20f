export default {
  meetingNotStarted: {
    status: 409,
    en: 'A meeting can be closed only once it has started',
    ja: '出欠を確定できるのは開始時刻以降です',
  },
  notOnSheet: {
    status: 409,
    en: '%{name} is not on this meeting’s sheet',
    ja: '%{name}さんはこの出席簿の対象ではありません',
  },
  closedMeanwhile: {
    status: 409,
    en: 'Someone else closed this meeting first. Check their sheet, and save any corrections',
    ja: 'ほかの方が先に出欠を確定しました。内容を確認し、必要なら訂正を保存してください',
  },
  reopenedMeanwhile: {
    status: 409,
    en: 'This meeting has been reopened. Check the sheet, and close it to save your changes',
    ja: '出欠の確定が取り消されています。内容を確認し、あらためて確定すると変更が保存されます',
  },
  correctedMeanwhile: {
    status: 409,
    en: 'Not saved: someone else has just changed %{name}’s record. Check it, and change it again if need be',
    ja: 'ほかの方が先に%{name}さんの記録を訂正したため、保存していません。内容を確認し、必要ならもう一度訂正してください',
  },
  arrivedMeanwhile: {
    status: 409,
    en: 'Not closed yet: %{name} has just arrived. Check the totals, and close again',
    ja: '%{name}さんの受付が入ったため、まだ確定していません。人数を確認して、もう一度確定してください',
  },
  sheetOutdated: {
    status: 409,
    en: 'Not closed yet: the sheet has just changed. Check the totals, and close again',
    ja: '出席簿の内容が変わったため、まだ確定していません。人数を確認して、もう一度確定してください',
  },
  makeupApproved: {
    status: 409,
    en: 'This make-up has already been approved',
    ja: 'このメークアップはすでに承認されています',
  },
  makeupRejected: {
    status: 409,
    en: 'This make-up has already been rejected',
    ja: 'このメークアップはすでに不承認になっています',
  },
  makeupPending: {
    status: 409,
    en: 'This make-up is already waiting for a decision',
    ja: 'このメークアップはすでに承認待ちです',
  },
  makeupFromSheet: {
    status: 409,
    en: 'This make-up comes from attending the club’s own event. Only a correction of that attendance sheet changes it',
    ja: 'このメークアップは当クラブの行事への出席によるものです。変更するには、その出席簿の訂正が必要です',
  },
  visitPending: {
    status: 409,
    en: 'The visit to %{club} on that date is already entered, and is waiting for a decision. One visit counts once',
    ja: '同じ日の「%{club}」への訪問は、すでに申請済み（承認待ち）です。同じ訪問は1回分だけ認められます',
  },
  visitApproved: {
    status: 409,
    en: 'The visit to %{club} on that date has already been approved. One visit counts once',
    ja: '同じ日の「%{club}」への訪問は、すでに承認済みです。同じ訪問は1回分だけ認められます',
  },
  doubleSettled: {
    status: 409,
    en: 'This make-up is not a double, or has been settled already',
    ja: 'このメークアップは重複していないか、すでに整理済みです',
  },
};
