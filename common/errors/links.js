export default {
  unknownLink: {
    status: 404,
    en: 'Link not found. It may be old, or cut short',
    ja: 'リンクが見つかりません。古いか、途中で切れている可能性があります',
  },
  noLongerAddressed: {
    status: 404,
    en: 'This is no longer addressed to you',
    ja: '対象者が変わったため、このリンクは使えなくなりました',
  },
  eventDeleted: {
    status: 404,
    en: 'This event is no longer in the calendar',
    ja: 'この予定は取り消されました',
  },
  pollWithdrawn: {
    status: 404,
    en: 'This date poll was withdrawn',
    ja: 'この日程調整は取り下げられました',
  },
  noticeWithdrawn: {
    status: 404,
    en: 'This notice was withdrawn',
    ja: 'このお知らせは取り下げられました',
  },
  fileWithdrawn: {
    status: 404,
    en: 'This file was withdrawn or replaced',
    ja: 'このファイルは取り下げられたか、差し替えられました',
  },
  fileNeedsSignIn: {
    status: 404,
    en: 'This file now opens only in Tsudoi',
    ja: 'このファイルは、Tsudoiでのみ開けるようになりました',
  },
  linkExpired: {
    status: 404,
    en: 'This link has expired, after %{days} days',
    ja: 'このリンクは有効期限（%{days}日間）を過ぎています',
  },
};
