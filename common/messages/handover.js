export default {
  en: {
    title: 'Hand over',
    tile: 'Hand over',
    intro:
      'The successor will sign in with this address, under their own name. Nothing changes until you have seen what will happen.',
    successor: 'Successor',
    source: { roster: 'Someone on the roster', new: 'Someone new' },
    predecessor: 'Predecessor',
    afterwards: 'Afterwards, %{name}',
    stays: 'Stays in the club',
    leaves: 'Leaves the club',
    ownEmail: 'Own e-mail address',
    ownEmailHint: 'To sign in with, and for the club’s mail, from now on.',
    oneSuccessor: 'Choose a successor, or name a new one',
    notASuccessor: 'Choose someone else who is still in the club',
    notOwnAddress: 'This is a secretariat address. Give a personal one',
    preview: 'See what will happen',
    question: 'Hand over to %{name}?',
    will: {
      takeOver:
        '%{name} joins the secretariat, and signs in with %{email} from now on.',
      dropAddress:
        'Their address until now, %{formerEmail}, is no longer used.',
      addNamesake:
        'Someone called %{name} is already on the roster. This adds a second person.',
      stay: '%{name} stays in the club without the secretariat’s rights, and signs in with %{email}.',
      stayUnreached:
        '%{name} stays in the club without the secretariat’s rights, and has no e-mail address to sign in with.',
      leave: '%{name} leaves the club today.',
      signOut:
        '%{name} is signed out on every device. Their sign-in codes, links in mail and calendar feed stop working.',
      keepApart:
        'Past records keep the name of %{name}. Offices and committee seats are not passed on.',
    },
    action: 'Hand over',
    done: 'Handed over. The successor can now sign in',
    onlyAccount:
      'This is the club’s only secretariat account. Saving signs it out, and if the new address is wrong, nobody can manage the club.',
    notByRenaming:
      'All that %{name} has done will show under the new name. If someone else is taking over, hand over instead.',
    useHandover:
      'If someone else is taking over, use “Hand over” in Admin instead.',
    emailAgain: 'New e-mail, once more',
    emailsDiffer: 'The two addresses are not the same',
  },
  ja: {
    title: '事務局の引き継ぎ',
    tile: '事務局の\n引き継ぎ',
    intro:
      '後任の方がご自身の名前で、このアドレスからログインできるようにします。内容を確認するまでは何も変わりません。',
    successor: '後任の方',
    source: { roster: '名簿から選ぶ', new: '新しく登録する' },
    predecessor: '前任の方',
    afterwards: '引き継ぎ後の%{name}さん',
    stays: 'クラブに残る',
    leaves: '退会・退職する',
    ownEmail: '個人のメールアドレス',
    ownEmailHint: '今後のログインと、クラブからの連絡に使います。',
    oneSuccessor: '後任の方を選ぶか、氏名を入力してください',
    notASuccessor: '在籍中のほかの方を選んでください',
    notOwnAddress: '事務局のアドレスです。個人のアドレスを入力してください',
    preview: '内容を確認する',
    question: '%{name}さんに引き継ぎますか？',
    will: {
      takeOver: '%{name}さんが事務局になり、今後は %{email} でログインします。',
      dropAddress: 'これまでのアドレス（%{formerEmail}）は使われなくなります。',
      addNamesake:
        '名簿にはすでに%{name}さんがいますが、別の方として追加します。',
      stay: '%{name}さんは事務局の権限を外れてクラブに残り、今後は %{email} でログインします。',
      stayUnreached:
        '%{name}さんは事務局の権限を外れてクラブに残ります。ログインに使うメールアドレスは未登録になります。',
      leave: '%{name}さんは本日付で退会・退職となります。',
      signOut:
        '%{name}さんはすべての端末でログアウトされ、確認コード・メール内のリンク・カレンダー連携も使えなくなります。',
      keepApart:
        'これまでの記録は%{name}さんの名前のまま残ります。役職と所属委員会は引き継がれません。',
    },
    action: '引き継ぐ',
    done: '引き継ぎました。後任の方がログインできます',
    onlyAccount:
      'クラブでただ一つの事務局アカウントです。保存するとログアウトされ、新しいアドレスに誤りがあると誰もクラブを管理できなくなります。',
    notByRenaming:
      '%{name}さんのこれまでの記録も、すべて新しい氏名で表示されます。担当者が替わる場合は、引き継ぎをお使いください。',
    useHandover: '担当者が替わる場合は「事務局の引き継ぎ」をお使いください。',
    emailAgain: '新しいメールアドレス（確認用）',
    emailsDiffer: '2つのアドレスが一致しません',
  },
};
