export default {
  en: {
    label: 'Merge a duplicate',
    hint: 'For someone who is on the roster twice',
    choose:
      'Choose the other entry for this person. You will see what happens before anything is saved.',
    samePerson: 'Choose two different entries',
    question: 'Merge these two entries?',
    refused: 'They cannot be merged this way',
    stays: 'Stays',
    goes: 'Goes',
    swap: 'Keep the other one instead',
    namesDiffer: 'The names differ. Make sure that this is one person.',
    together: 'The entry that stays will have:',
    nothing: 'Neither has any record, reply, make-up or seat.',
    replies: {
      one: 'Both replied to 1 event. The later reply stands.',
      other: 'Both replied to %{count} events. The later replies stand.',
    },
    doubles: {
      one: '1 make-up repeats a visit. To do will list it, so that you can have it count once.',
      other:
        '%{count} make-ups repeat a visit. To do will list them, so that you can have each count once.',
    },
    ownRate: 'Their own rate this year:\n%{before} → %{after}',
    filled: '%{label} is filled in: %{value}',
    dropped: '%{label} stays %{kept}, and %{value} is dropped.',
    period: '%{kind}: %{days}',
    returns: 'The entry that stays becomes active again.',
    access:
      'The sign-ins, links in mail and calendar feed of the entry that goes stop working.',
    rightsEnd:
      'They will not have these rights: %{rights}. You can give them afterwards.',
    manages: 'As chair or vice-chair, they will be able to run: %{committees}',
    invitations: {
      one: 'They are sent 1 invitation, so that they can reply.',
      other: 'They are sent %{count} invitations, so that they can reply.',
    },
    action: 'Merge',
    done: 'Merged',
  },
  ja: {
    label: '重複した登録を統合',
    hint: '同じ方が名簿に二重に載っている場合に',
    choose:
      '同じ方の、もう一方の登録を選んでください。保存する前に、どうなるかを確認できます。',
    samePerson: '別々の登録を選んでください',
    question: 'この2件の登録を統合しますか？',
    refused: 'このままでは統合できません',
    stays: '残す登録',
    goes: 'なくす登録',
    swap: '残す登録を入れ替える',
    namesDiffer: '氏名が異なります。同じ方かどうか、お確かめください。',
    together: '統合後の記録は次のとおりです。',
    nothing: 'どちらにも、出席・回答・メークアップ・所属の記録はありません。',
    replies: {
      one: '両方で回答した予定が1件あります。新しいほうの回答を残します。',
      other:
        '両方で回答した予定が%{count}件あります。新しいほうの回答を残します。',
    },
    doubles: {
      one: '同じ訪問のメークアップが1件重なります。「未処理」に表示されますので、統合後にご確認ください。',
      other:
        '同じ訪問のメークアップが%{count}件重なります。「未処理」に表示されますので、統合後にご確認ください。',
    },
    ownRate: 'ご本人の今年度の出席率\n%{before} → %{after}',
    filled: '%{label}を引き継ぎます：%{value}',
    dropped: '%{label}は「%{kept}」のままで、「%{value}」は残りません。',
    period: '%{kind}：%{days}',
    returns: '残す登録は在籍に戻ります。',
    access:
      'なくす登録のログイン、メール内のリンク、カレンダー連携は使えなくなります。',
    rightsEnd:
      '次の権限は引き継ぎません：%{rights}。必要なら統合後に設定してください。',
    manages:
      '委員長・副委員長として、次の委員会を運営できるようになります：%{committees}',
    invitations: {
      one: '回答できるよう、ご案内を1件お送りします。',
      other: '回答できるよう、ご案内を%{count}件お送りします。',
    },
    action: '統合する',
    done: '統合しました',
  },
};
