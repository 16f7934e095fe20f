import makeups from '../makeups.js';

export default {
  en: {
    did: {
      apply:
        '%{actor} applied for a make-up at %{visitedClub} on %{visitedOn}.',
      enter:
        '%{actor} entered a make-up for %{member} at %{visitedClub} on %{visitedOn}.',
      withdraw:
        '%{actor} withdrew their make-up at %{visitedClub} on %{visitedOn}.',
      approve:
        '%{actor} approved the make-up of %{member} at %{visitedClub} on %{visitedOn}.',
      reject:
        '%{actor} rejected the make-up of %{member} at %{visitedClub} on %{visitedOn}.',
      reopen:
        '%{actor} took back the decision on the make-up of %{member} at %{visitedClub} on %{visitedOn}.',
      rejectDouble:
        '%{actor} rejected the make-up of %{member} at %{visitedClub} on %{visitedOn} as a double.',
      keepDouble:
        '%{actor} let the doubled make-up of %{member} at %{visitedClub} on %{visitedOn} keep its credit.',
    },
    fields: {
      meetingType: 'Kind of meeting',
      note: 'Note',
      status: { label: 'Status', values: makeups.en.status },
      rejectReason: 'Reason',
    },
  },
  ja: {
    did: {
      apply:
        '%{actor}が%{visitedOn}の%{visitedClub}でのメークアップを申請しました。',
      enter:
        '%{actor}が%{member}のメークアップ（%{visitedOn}%{visitedClub}）を登録しました。',
      withdraw:
        '%{actor}が%{visitedOn}の%{visitedClub}でのメークアップの申請を取り下げました。',
      approve:
        '%{actor}が%{member}のメークアップ（%{visitedOn}%{visitedClub}）を承認しました。',
      reject:
        '%{actor}が%{member}のメークアップ（%{visitedOn}%{visitedClub}）を不承認にしました。',
      reopen:
        '%{actor}が%{member}のメークアップ（%{visitedOn}%{visitedClub}）を承認待ちに戻しました。',
      rejectDouble:
        '%{actor}が%{member}のメークアップ（%{visitedOn}%{visitedClub}）を重複のため不承認にしました。',
      keepDouble:
        '%{actor}が%{member}の重複したメークアップ（%{visitedOn}%{visitedClub}）をそのまま残しました。',
    },
    fields: {
      meetingType: '会合の種類',
      note: '備考',
      status: { label: '状態', values: makeups.ja.status },
      rejectReason: '理由',
    },
  },
};
