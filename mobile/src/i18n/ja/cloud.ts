export const plus = {
  name: 'Tsumoru Plus',
  sectionTitle: 'Plusとバックアップ',
  tagline: '1週間の計画を、数タップで',
  feature: {
    copyWeek: '先週の計画をコピー',
    repeat: '選んだ曜日にくり返す計画',
    drag: 'ドラッグで別の日へ移動',
    backup: 'クラウドに保存、機種変更も安心',
    noAds: '広告なし',
  },
  plusMonthly: {
    name: '月額プラン',
    period: '毎月',
    terms: 'ストアのアカウントで解約するまで、毎月自動で更新されます。',
  },
  plusLifetime: {
    name: '買い切り',
    period: 'ずっと使える',
    terms: 'お支払いは1回だけです。更新はありません。',
  },
  buy: 'Plusを購入する',
  restore: '購入を復元',
  checkAgain: 'もう一度確認',
  active: '利用中',
  paidThrough: '月額プラン（{{date}}まで）',
  endedOn: '{{date}}に終了しました',
  unavailable: 'このバージョンでは購入できません。',
  pricesFailed: 'ストアから価格を取得できませんでした。',
  subscriptionContinues:
    'Plusの月額プランは解約されません。ご利用中の場合は、ストアのアカウントから解約してください。',
  lapsedTitle: 'Plusが終了しました',
  lapsedMessage:
    '期限が切れたか、別のアカウントに移りました。バックアップと計画のくり返しは止まりますが、記録は残ります。',
  outcome: {
    granted: {
      title: 'Tsumoru Plusへようこそ',
      message: 'ログインしている間、自動でバックアップします。',
    },
    cancelled: {
      title: '購入をキャンセルしました',
      message: 'プランは変更されていません。',
    },
    failed: {
      title: 'ストアでの処理に失敗しました',
      message: 'プランは変更されていません。時間をおいてお試しください。',
    },
    nothingToRestore: {
      title: '復元できる購入はありません',
      message: 'Plusを購入したストアのアカウントか確認してください。',
    },
    rejected: {
      title: 'この購入は現在有効ではありません',
      message: '期限切れ、返金済み、またはお支払い待ちの可能性があります。',
    },
    unverified: {
      title: '購入の確認を待っています',
      message: '購入情報は保存済みです。サーバーにつながり次第、Plusが有効になります。',
    },
    unconfirmed: {
      title: 'Plusを一時停止しています',
      message:
        'Plusは7日に1回オンラインでの確認が必要です。通信状況と端末の日付を確認してください。',
    },
  },
};

export const account = {
  purpose: '記録のバックアップと復元に使います',
  email: 'メールアドレス',
  password: 'パスワード',
  passwordRequired: 'パスワードを入力してください。',
  passwordHint: '{{min}}文字以上にしてください。',
  signIn: {
    title: 'ログイン',
    submit: 'ログイン',
    link: 'アカウントをお持ちの方はこちら',
    message: 'バックアップとこの端末の記録を1つにまとめます。',
  },
  signUp: {
    title: 'アカウント作成',
    submit: 'アカウントを作成',
    link: 'はじめての方はアカウントを作成',
    message: 'Plusとアカウントがあれば、紛失や機種変更のときも記録を引き継げます。',
  },
  reset: {
    title: 'パスワード再設定',
    submit: '再設定メールを送る',
    link: 'パスワードを忘れた方はこちら',
    message: '新しいパスワードを設定するためのリンクをメールで送ります。',
  },
  resetSent: 'メールを確認してください',
  resetSentDetail: '{{email}}のアカウントがあれば、リンクが届きます。',
  signedIn: 'ログインしました',
  signedOutTitle: 'ログアウトされました',
  signedOutMessage:
    'アカウントが削除されたか、パスワードが変更されました。記録はこの端末に残りますが、バックアップは停止しています。',
  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutMessage: '記録はこの端末に残ります。バックアップは停止します。',
  signOutPendingMessage:
    'まだバックアップされていない変更があります。端末には残り、次回のログイン時に送信されます。',
  delete: 'アカウントを削除',
  deleteConfirm: 'アカウントを完全に削除する',
  deleteMessage:
    'アカウントとクラウドのバックアップを完全に削除します。この端末の記録は残ります。確認のためパスワードを入力してください。',
  deleted: 'アカウントを削除しました',
  error: {
    unreachable: 'サーバーに接続できません。通信状況を確認してください。',
    refused: 'サーバーに拒否されました。ログインし直してください。',
    newerFormat: 'バックアップは新しいバージョンで作成されています。アプリを更新してください。',
    invalidCredentials: 'メールアドレスまたはパスワードが違います。',
    invalidEmail: 'name@example.com の形式で入力してください。',
    emailInUse: 'このメールアドレスは登録済みです。ログインしてください。',
    weakPassword: 'もっと長く、推測されにくいパスワードにしてください。',
    tooManyRequests: '試行回数が多すぎます。数分待ってからお試しください。',
    unknown: '問題が発生しました。時間をおいてお試しください。',
  },
};

export const backup = {
  now: '今すぐバックアップ',
  pending: 'バックアップ待ち',
  willRetry: '記録はこの端末に保存されています。あとで自動的に再試行します。',
  checking: 'バックアップを確認中…',
  restoring: '復元中… {{recordCount}}件',
  restoreUnfinished: '復元が完了していません',
  uploading: 'バックアップ中… {{sentCount}} / {{totalCount}}',
  lastBackup: '前回のバックアップ：{{time}}',
  needsPlus: 'バックアップはPlusの機能です',
  deletionPending: 'クラウドのデータは削除待ちです',
  deletionPendingMessage: 'オンラインの間に自動で削除されます。',
  conflict: {
    otherAccount: 'この端末の記録は別のアカウントのものです',
    deletedElsewhere: '別の端末ですべてのデータが削除されました',
    message:
      '「まとめる」は端末の記録を残し、このアカウントに追加します。「置き換える」は端末の記録を削除し、アカウントのデータを読み込みます。',
    unsentTitle_other: 'バックアップされていない変更が{{count}}件あります',
    unsentMessage: '置き換えると、この端末にしかない内容は失われます。',
    merge: 'まとめる',
    replace: '置き換える',
    cancel: 'やめてログアウト',
  },
};

export const data = {
  title: 'データ',
  export: {
    title: 'CSVで書き出す',
    subtitle: '勉強記録・成績・計画・教材',
    failed: 'ファイルを書き出せませんでした',
  },
  deleteAll: {
    title: 'すべてのデータを削除',
    question: 'すべてのデータを削除しますか？',
    phoneOnly: 'この端末の記録と設定をすべて削除します。元には戻せません。',
    phoneAndCloud:
      'この端末とクラウドのバックアップから、記録と設定をすべて削除します。元には戻せません。',
    confirm: 'すべて削除',
    failed: '書き出したCSVファイルを端末から削除できませんでした',
  },
};
