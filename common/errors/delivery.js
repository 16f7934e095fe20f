export default {
  unknownLink: {
    status: 404,
    en: 'Link not found. It may be old, or cut short',
    ja: 'リンクが見つかりません。古いか、途中で切れている可能性があります',
  },
  notInvitedYet: {
    status: 409,
    en: 'The invitation has not gone out yet',
    ja: 'まだ案内を送っていません',
  },
};
