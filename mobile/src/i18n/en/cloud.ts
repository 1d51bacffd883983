export const plus = {
  name: 'Tsumoru Plus',
  sectionTitle: 'Plus and backup',
  tagline: 'Plan a whole week in a few taps',
  feature: {
    copyWeek: 'Copy last week',
    repeat: 'Plans that repeat on the days you choose',
    drag: 'Drag a plan to another day',
    backup: 'Cloud backup, and restore on a new phone',
    noAds: 'No ads',
  },
  plusMonthly: {
    name: 'Monthly',
    period: 'every month',
    terms: 'Renews every month until you cancel in your store account.',
  },
  plusLifetime: {
    name: 'One-time',
    period: 'yours to keep',
    terms: 'One payment. Nothing renews.',
  },
  buy: 'Get Plus',
  restore: 'Restore purchases',
  checkAgain: 'Check again',
  active: 'Active',
  paidThrough: 'Monthly, paid through {{date}}',
  endedOn: 'Ended on {{date}}',
  unavailable: 'Purchases are unavailable in this version of the app.',
  pricesFailed: 'Prices could not be loaded from the store.',
  subscriptionContinues:
    'This does not cancel a monthly Plus subscription. If you have one, cancel it in your store account.',
  lapsedTitle: 'Plus is no longer active',
  lapsedMessage:
    'It ended, or moved to another account. Backup and repeating plans have stopped; your records stay.',
  outcome: {
    granted: {
      title: 'Welcome to Tsumoru Plus',
      message: 'Backup runs while you are signed in.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'Your plan has not changed.',
    },
    failed: {
      title: 'The store could not complete this',
      message: 'Your plan has not changed. Try again later.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      message: 'Check that you use the store account that bought Plus.',
    },
    rejected: {
      title: 'This purchase is not active',
      message: 'It may have ended, been refunded, or be waiting for payment.',
    },
    unverified: {
      title: 'Your purchase is waiting to be confirmed',
      message: 'The receipt is saved. Plus starts once the server can be reached.',
    },
    unconfirmed: {
      title: 'Plus is paused',
      message:
        'Plus needs an online check every 7 days. Connect, and check that the phone’s date is right.',
    },
  },
};

export const account = {
  purpose: 'To back up or restore your records',
  email: 'Email',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  passwordHint: 'Use at least {{min}} characters.',
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    link: 'I already have an account',
    message: 'Your backup is merged with the records on this phone.',
  },
  signUp: {
    title: 'Create account',
    submit: 'Create account',
    link: 'Create an account',
    message: 'With Plus, an account keeps your records safe if you lose or change your phone.',
  },
  reset: {
    title: 'Reset password',
    submit: 'Send reset link',
    link: 'Forgot your password?',
    message: 'We will email you a link to choose a new password.',
  },
  resetSent: 'Check your email',
  resetSentDetail: 'If {{email}} has an account, a link is on its way.',
  signedIn: 'Signed in',
  signedOutTitle: 'You have been signed out',
  signedOutMessage:
    'The account was deleted or its password changed. Your records stay on this phone, but backup has stopped.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your records stay on this phone, and backup stops.',
  signOutPendingMessage:
    'Some changes are not backed up yet. They stay on this phone and are sent when you sign in again.',
  delete: 'Delete account',
  deleteConfirm: 'Delete my account',
  deleteMessage:
    'This permanently deletes your account and its cloud backup. The records on this phone stay. Enter your password to confirm.',
  deleted: 'Account deleted',
  error: {
    unreachable: 'The server cannot be reached. Check your connection.',
    refused: 'The server refused the request. Try signing in again.',
    newerFormat: 'Your backup was made by a newer version. Update the app.',
    invalidCredentials: 'The email or password is not right.',
    invalidEmail: 'Enter an email address like name@example.com.',
    emailInUse: 'This email already has an account. Sign in instead.',
    weakPassword: 'Choose a longer, less obvious password.',
    tooManyRequests: 'Too many attempts. Wait a few minutes and try again.',
    unknown: 'Something went wrong. Try again later.',
  },
};

export const backup = {
  now: 'Back up now',
  pending: 'Backup pending',
  willRetry: 'Your records are safe on this phone. Tsumoru will try again.',
  checking: 'Checking your backup…',
  restoring: 'Restoring… {{recordCount}} records so far',
  restoreUnfinished: 'Restore not finished',
  uploading: 'Backing up… {{sentCount}} of {{totalCount}}',
  lastBackup: 'Last backup: {{time}}',
  needsPlus: 'Backup is part of Plus',
  deletionPending: 'The cloud copy is still to be deleted',
  deletionPendingMessage: 'This finishes by itself while the phone is online.',
  conflict: {
    otherAccount: 'This phone’s records belong to another account',
    deletedElsewhere: 'All data was deleted on another phone',
    message:
      'Merge keeps this phone’s records and adds them to the account. Replace deletes them from this phone and loads what the account holds.',
    unsentTitle_one: '{{count}} change is not backed up',
    unsentTitle_other: '{{count}} changes are not backed up',
    unsentMessage: 'Replacing deletes everything that exists only on this phone.',
    merge: 'Merge',
    replace: 'Replace',
    cancel: 'Cancel and sign out',
  },
};

export const data = {
  title: 'Your data',
  export: {
    title: 'Export to CSV',
    subtitle: 'Logs, test results, plans and textbooks',
    failed: 'The files could not be exported',
  },
  deleteAll: {
    title: 'Delete all data',
    question: 'Delete all data?',
    phoneOnly: 'Every record and setting on this phone is deleted. This cannot be undone.',
    phoneAndCloud:
      'Every record and setting is deleted from this phone and from your cloud backup. This cannot be undone.',
    confirm: 'Delete everything',
    failed: 'Exported CSV files could not be removed from the phone',
  },
};
