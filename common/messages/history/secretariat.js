export default {
  en: {
    did: {
      handOver:
        '%{actor} handed the secretariat over from %{member} to %{otherMemberId}.',
      takeOver: '%{actor} made %{member} the successor of %{otherMemberId}.',
    },
  },
  ja: {
    did: {
      handOver:
        '%{actor}が事務局の担当を%{member}から%{otherMemberId}に引き継ぎました。',
      takeOver: '%{actor}が%{member}を%{otherMemberId}の後任にしました。',
    },
  },
};
