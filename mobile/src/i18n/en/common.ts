export const common = {
  add: 'Add',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear {{label}}',
  close: 'Close',
  continue: 'Continue',
  date: 'Date',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  delete: 'Delete',
  discard: 'Discard',
  discardChangesTitle: 'Discard your changes?',
  discardChangesMessage: 'What you entered has not been saved.',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  keepEditing: 'Keep editing',
  next: {
    week: 'Next week',
    month: 'Next month',
    period: 'Next period',
  },
  nextField: 'Next',
  note: 'Note',
  notSet: 'Not set',
  ok: 'OK',
  previous: {
    week: 'Previous week',
    month: 'Previous month',
    period: 'Previous period',
  },
  range: '{{first}} – {{last}}',
  save: 'Save',
  showAll: 'Show all {{total}}',
  today: 'Today',
  tomorrow: 'Tomorrow',
  tryAgain: 'Try again',
  undo: 'Undo',
  yesterday: 'Yesterday',
};

export const tabs = {
  Home: 'Home',
  Plan: 'Plan',
  Records: 'Records',
  Analysis: 'Analysis',
};

export const datePatterns = {
  dayOfMonth: 'd',
  monthDay: 'MMM d',
  monthDayCompact: 'MMM d',
  monthDayTime: 'MMM d, HH:mm',
  year: 'yyyy',
  yearMonth: 'MMMM yyyy',
  yearMonthDay: 'MMM d, yyyy',
  weekday: 'EEE',
  weekdayNarrow: 'EEEEE',
  weekdayLong: 'EEEE',
  weekdayMonthDay: 'EEE, MMM d',
  weekdayYearMonthDay: 'EEE, MMM d, yyyy',
  longWeekdayMonthDay: 'EEEE, MMM d',
};

export const duration = {
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  hoursCompact: '{{hours}} h',
  minuteUnit: 'min',
  decrease: 'Subtract {{step}}',
  increase: 'Add {{step}}',
};

export const validation = {
  required: 'Fill this in to save.',
  subject: 'Choose a subject.',
  tooLong: 'Use {{max}} characters or fewer. This has {{length}}.',
  integer: 'Enter a whole number from {{min}} to {{max}}.',
  decimal: 'Enter a number from {{min}} to {{max}}.',
};

export const activity = {
  subject: 'Subject',
  content: 'Content',
  contentPlaceholder: 'e.g. Quadratic functions',
  recent: 'Recently used',
  textbook: 'Textbook',
  noTextbook: 'None',
};

export const recovery = {
  crash: {
    title: 'This screen stopped working',
    message: 'Your saved records are not affected.',
    action: 'Go back',
  },
  readFailed: {
    title: 'Your records could not be opened',
    message: 'Nothing was deleted. Check that the phone has free storage, then try again.',
  },
  newerFormat: {
    title: 'Update Tsumoru to open your records',
    message: 'They were saved by a newer version of the app and have been left as they are.',
  },
  writeFailed: {
    title: 'Your latest changes are not saved yet',
    message: 'The phone may be out of storage. Free some space before you quit the app.',
  },
  quarantine: {
    title: 'Some records could not be read',
    message: 'The damaged part was set aside, not deleted: {{parts}}. Everything else is intact.',
    part: {
      profile: 'settings',
      subjects: 'subjects',
      textbooks: 'textbooks',
      goals: 'goals',
      tests: 'tests',
      results: 'test results',
      plans: 'plans',
      logs: 'logs from {{month}}',
      deletions: 'backup information',
      outbox: 'backup information',
    },
  },
};

export const notifications = {
  channel: {
    timer: 'Timer alerts',
    timerStatus: 'Running timer',
    reminder: 'Daily reminder',
  },
  workEnd: {
    title: 'Focus round finished',
    body: 'Log it and take a {{minutes}}-minute break.',
  },
  breakEnd: {
    title: 'Break is over',
    body: 'Start the next round when you are ready.',
  },
  reminder: {
    title: 'Time to study',
    body: 'Even ten minutes add to the pile.',
  },
  denied: {
    title: 'Notifications are turned off',
    message: 'Tsumoru cannot send timer alerts or the daily reminder.',
    action: 'Open system settings',
  },
  inexact: {
    title: 'Timer alerts may arrive late',
    message: 'Allow “Alarms & reminders” to get them on time.',
    action: 'Allow alarms',
  },
  failed: 'Notifications could not be scheduled',
};
