export default {
  deadlinePassed: {
    status: 409,
    en: 'Deadline passed',
    ja: '回答期限を過ぎています',
  },
  calendarLinkEnded: {
    status: 404,
    en: 'This link has ended. Open the event in Tsudoi, and press “Add to my calendar” again',
    ja: 'このリンクは有効期限が切れています。Tsudoiで予定を開き、もう一度「カレンダーに追加」を押してください',
  },
  nobodyUnreached: {
    status: 409,
    en: 'No paper invitation is needed: the club’s messages now get through',
    ja: 'メールなどで連絡が届くため、印刷する案内状はありません',
  },
  eventCancelled: {
    status: 409,
    en: 'This event was cancelled',
    ja: 'この予定は中止になりました',
  },
  alreadyPlanned: {
    status: 409,
    en: 'The calendar already has such an event on the same day',
    ja: '同じ日に同様の予定がすでにあります',
  },
  invitedMeanwhile: {
    status: 409,
    en: 'The invitation has gone meanwhile, so its time cannot change. Save again to keep your other changes',
    ja: '案内はすでに送られたため、送る日時は変更できません。ほかの変更は、もう一度保存すると反映されます',
  },
  previewOutdated: {
    status: 409,
    en: 'Something changed meanwhile, so nothing was saved. Check the list again',
    ja: '確認中に内容が変わったため、保存していません。もう一度ご確認ください',
  },
  eventHeld: {
    status: 409,
    en: 'This meeting has been held, so it cannot be cancelled',
    ja: '開催済みのため中止できません',
  },
  eventNotCancelled: {
    status: 409,
    en: 'This event is not cancelled. It may have been restored already',
    ja: 'この予定は中止になっていません。すでに中止が取り消された可能性があります',
  },
  eventNotHeld: {
    status: 409,
    en: 'This meeting is not closed. It may have been reopened already',
    ja: 'この予定の出欠は確定されていません。すでに確定が取り消された可能性があります',
  },
  reopenToMove: {
    status: 409,
    en: 'A meeting that has been held cannot move into the future. Reopen it first, on its page',
    ja: '開催済みの予定は、先の日時には変更できません。予定の画面で、出欠の確定を取り消してから変更してください',
  },
  reopenToDelete: {
    status: 409,
    en: 'A meeting that has been held cannot be deleted. Reopen it first',
    ja: '開催済みの予定は削除できません。先に出欠の確定を取り消してください',
  },
  cancelToDelete: {
    status: 409,
    en: 'Members have been told of this event. Cancel it first, and then you can delete it',
    ja: 'この予定は会員に案内済みです。中止にしてから削除してください',
  },
  cancelLaterToDelete: {
    status: 409,
    en: 'Members have been told of %{meetings} of the later meetings. Cancel those first, and then you can delete them',
    ja: '以降の%{meetings}回分は会員に案内済みです。その回を中止にしてから削除してください',
  },
};
