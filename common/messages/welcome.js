export default {
  en: {
    title: 'Welcome',
    about:
      'The welcome mail tells each member, in their own language, how to reply and how to sign in.',
    read: 'Read the mail',
    readHint:
      'Each mail also has the member’s name and address, the club code and the link.',
    show: 'Show',
    everyone: 'Everyone',
    standing: {
      unheard: 'Not heard from',
      byMail: 'Answers by mail',
      signedIn: 'Has signed in',
      noAddress: 'No address',
    },
    nobody: 'Nobody is in this group',
    notSent: 'Welcome not sent',
    onItsWay: 'Welcome on its way',
    sentAt: 'Welcome sent %{time}',
    to: {
      unwelcomed: {
        one: 'Send the welcome to 1 person',
        other: 'Send the welcome to %{count} people',
      },
      unheard: {
        one: 'Resend to 1 not heard from',
        other: 'Resend to %{count} not heard from',
      },
    },
    toOne: 'Send the welcome to %{name}',
    question: {
      one: 'Send the welcome mail to 1 person?',
      other: 'Send the welcome mail to %{count} people?',
    },
    questionOne: 'Send the welcome mail to %{name}?',
    goesTo: {
      unwelcomed:
        'It goes to everyone with an address who has not had it and has not signed in.',
      unheard:
        'It goes to everyone with an address who has never signed in or answered by mail.',
    },
    lastSent: 'It was last sent %{time}.',
    send: 'Send',
    sendOne: 'Send',
    sent: {
      one: 'The welcome is on its way to 1 person',
      other: 'The welcome is on its way to %{count} people',
    },
    noneDue: 'Nobody is left to send it to',
    mail: {
      headline: 'Welcome to Tsudoi',
      what: '%{club} now uses Tsudoi for its invitations, replies and notices.',
      byMail:
        'Invitations come to this address. To answer one, press the link in it and choose Attend or Absent. That needs no password, and nothing to install.',
      steps: `To see the calendar, the members and your own attendance too, sign in once:

1. Press “%{open}” below. The club code is filled in for you.

2. Press “%{signIn}”, type your e-mail address, and press “%{sendCode}”.

3. A second mail brings you 8 digits. Write them down, go back to the page, type them in, and press “%{signIn}”.

If you get stuck, the secretariat will gladly help.`,
    },
  },
  ja: {
    title: '利用案内',
    about:
      '出欠の回答方法とログインの手順を、会員それぞれの言語でメールします。',
    read: 'メールの文面を見る',
    readHint:
      '実際のメールには、宛名、メールアドレス、クラブコード、リンクも入ります。',
    show: '表示する会員',
    everyone: '全員',
    standing: {
      unheard: '未利用',
      byMail: 'メールで回答',
      signedIn: 'ログイン済み',
      noAddress: 'アドレスなし',
    },
    nobody: '該当する方はいません',
    notSent: '案内は未送信です',
    onItsWay: '案内を送信中です',
    sentAt: '%{time}に送信',
    to: {
      unwelcomed: { one: '1名に案内を送る', other: '%{count}名に案内を送る' },
      unheard: {
        one: '未利用の1名にもう一度送る',
        other: '未利用の%{count}名にもう一度送る',
      },
    },
    toOne: '%{name}さんに案内を送る',
    question: {
      one: '1名に利用案内を送りますか？',
      other: '%{count}名に利用案内を送りますか？',
    },
    questionOne: '%{name}さんに利用案内を送りますか？',
    goesTo: {
      unwelcomed:
        'メールアドレスがあり、まだ案内を送っていない方に届きます。ログイン済みの方には送りません。',
      unheard:
        'メールアドレスがあり、ログインもメールでの回答もまだの方に届きます。',
    },
    lastSent: '前回は%{time}に送信しています。',
    send: '送信する',
    sendOne: '送る',
    sent: {
      one: '1名に利用案内を送ります',
      other: '%{count}名に利用案内を送ります',
    },
    noneDue: '送信が必要な方はもういません',
    mail: {
      headline: 'Tsudoi（つどい）ご利用のご案内',
      what: '%{club}では、例会のご案内、出欠のご回答、お知らせに「Tsudoi（つどい）」を利用しております。',
      byMail:
        '例会のご案内は、このメールアドレスに届きます。メールの中のリンクを押して「出席」か「欠席」をお選びください。パスワードも、アプリの準備も要りません。',
      steps: `予定表、会員名簿、ご自身の出席状況もご覧になる場合は、次の手順で一度ログインしてください。

１．下の「%{open}」を押します。クラブコードは自動で入ります。

２．「%{signIn}」を押し、ご自身のメールアドレスを入力して、「%{sendCode}」を押します。

３．8桁の数字が別のメールで届きます。数字を控えて元の画面に戻り、入力して「%{signIn}」を押します。

ご不明な点は、事務局までお気軽にお尋ねください。`,
    },
  },
};
