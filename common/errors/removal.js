export default {
  memberHasRecord: {
    status: 409,
    en: 'This person has taken part (meetings attended: %{presences}, replies: %{replies}, make-ups: %{makeups}). If they were entered twice, merge the two. If they have left, deactivate them, and you can then erase their details.',
    ja: 'この方には活動の記録があります（出席%{presences}回、出欠の回答%{replies}件、メークアップ%{makeups}件）。二重に登録された方なら統合してください。退会された方なら「退会にする」を行うと、個人情報を消去できます。',
  },
  memberIsActive: {
    status: 409,
    en: 'Only someone who has left can be erased. Deactivate them first, under “Edit member”.',
    ja: '個人情報を消去できるのは退会した方だけです。先に「会員情報を編集」から退会にしてください。',
  },
  deletingSelf: {
    status: 409,
    en: 'This is the account you are signed in with. Someone else in the secretariat can delete it.',
    ja: 'ログイン中のご自身のアカウントです。削除は事務局のほかの方に依頼してください。',
  },
  mergingSelf: {
    status: 409,
    en: 'This would remove the account you are signed in with. Keep that one instead.',
    ja: 'このままでは、ログイン中のご自身のアカウントがなくなります。ご自身のアカウントのほうを残してください。',
  },
};
