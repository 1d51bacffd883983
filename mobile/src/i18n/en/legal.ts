export const legal = {
  terms: {
    title: 'Terms',
    sections: {
      use: {
        heading: 'Using Tsumoru',
        body: 'Tsumoru is for recording and planning your own study. Recording is free and needs no account. If you are under 18, ask a parent or guardian before you create an account or buy Plus.',
      },
      plus: {
        heading: 'Tsumoru Plus',
        body: 'Plus is billed by your app store at the price shown before you buy. The monthly plan renews until you cancel it in your store account, at least 24 hours before the period ends. Deleting the app, your data or your account does not cancel it. Refunds follow the store’s rules. One purchase provides backup for one account at a time.',
      },
      records: {
        heading: 'Your records',
        body: 'What you enter belongs to you, and you can export or delete it at any time. If Plus ends, your records stay on your phone and an existing backup can still be restored.',
      },
      limits: {
        heading: 'Limits',
        body: 'Finish dates and goal paces are estimates from your own logs, not promises of results. Your phone may delay or block notifications. Backup can be unavailable during outages or maintenance.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      device: {
        heading: 'On your phone',
        body: 'Your logs, plans, test results, textbooks, goals and settings are stored on your phone, and in the phone’s own backup if you have turned that on. Tsumoru has no analytics, and sends no records anywhere unless you sign in with Plus.',
      },
      cloud: {
        heading: 'Account and backup',
        body: 'If you create an account, your email address is held by Google’s Firebase service for signing in. With Plus, your records are stored there too, only to restore them. No other user can read them.',
      },
      purchases: {
        heading: 'Purchases and ads',
        body: 'Your purchase receipt is sent to our server and checked with Apple or Google. We never see your payment details. The free app may show a banner ad; your records are not given to advertisers.',
      },
      deletion: {
        heading: 'Deleting your data',
        body: 'In Settings, “Delete all data” removes your records from the phone and the cloud, and “Delete account” removes your account and its backup.',
      },
    },
  },
};
