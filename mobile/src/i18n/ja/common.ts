export const common = {
  add: '追加',
  all: 'すべて',
  back: '戻る',
  cancel: 'キャンセル',
  clear: '{{label}}をクリア',
  close: '閉じる',
  continue: '次へ',
  date: '日付',
  dayCount_other: '{{count}}日',
  delete: '削除',
  discard: '破棄',
  discardChangesTitle: '入力内容を破棄しますか？',
  discardChangesMessage: '入力した内容はまだ保存されていません。',
  dismiss: '閉じる',
  done: '完了',
  edit: '編集',
  keepEditing: '編集を続ける',
  next: {
    week: '次の週',
    month: '次の月',
    period: '次の期間',
  },
  nextField: '次へ',
  note: 'メモ',
  notSet: '未設定',
  ok: 'OK',
  previous: {
    week: '前の週',
    month: '前の月',
    period: '前の期間',
  },
  range: '{{first}}〜{{last}}',
  save: '保存',
  showAll: '{{total}}件すべて表示',
  today: '今日',
  tomorrow: '明日',
  tryAgain: 'もう一度試す',
  undo: '元に戻す',
  yesterday: '昨日',
};

export const tabs = {
  Home: 'ホーム',
  Plan: '計画',
  Records: '成績',
  Analysis: '分析',
};

export const datePatterns = {
  dayOfMonth: 'd日',
  monthDay: 'M月d日',
  monthDayCompact: 'M/d',
  monthDayTime: 'M月d日 HH:mm',
  year: 'yyyy年',
  yearMonth: 'yyyy年M月',
  yearMonthDay: 'yyyy年M月d日',
  weekday: 'E',
  weekdayNarrow: 'E',
  weekdayLong: 'EEEE',
  weekdayMonthDay: 'M月d日（E）',
  weekdayYearMonthDay: 'yyyy年M月d日（E）',
  longWeekdayMonthDay: 'M月d日（E）',
};

export const duration = {
  minutes: '{{minutes}}分',
  hours: '{{hours}}時間',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  hoursCompact: '{{hours}}h',
  minuteUnit: '分',
  decrease: '{{step}}分減らす',
  increase: '{{step}}分増やす',
};

export const validation = {
  required: '入力してください。',
  subject: '科目を選んでください。',
  tooLong: '{{max}}文字以内で入力してください（現在{{length}}文字）。',
  integer: '{{min}}〜{{max}}の整数で入力してください。',
  decimal: '{{min}}〜{{max}}の数値で入力してください。',
};

export const activity = {
  subject: '科目',
  content: '学習内容',
  contentPlaceholder: '例：二次関数',
  recent: '最近の入力',
  textbook: '教材',
  noTextbook: 'なし',
};

export const recovery = {
  crash: {
    title: '画面を表示できませんでした',
    message: '保存済みの記録に影響はありません。',
    action: '戻る',
  },
  readFailed: {
    title: '記録を読み込めませんでした',
    message: '記録は消えていません。端末の空き容量を確認して、もう一度お試しください。',
  },
  newerFormat: {
    title: 'Tsumoruをアップデートしてください',
    message: 'この記録は新しいバージョンで保存されています。記録はそのまま残っています。',
  },
  writeFailed: {
    title: '最新の変更をまだ保存できていません',
    message: '端末の空き容量が足りない可能性があります。アプリを終了する前に容量を空けてください。',
  },
  quarantine: {
    title: '一部の記録を読み込めませんでした',
    message:
      '読み込めなかった部分（{{parts}}）は、消さずに別の場所へ保管しました。ほかの記録は無事です。',
    part: {
      profile: '設定',
      subjects: '科目',
      textbooks: '教材',
      goals: '目標',
      tests: 'テスト',
      results: 'テスト結果',
      plans: '計画',
      logs: '{{month}}の勉強記録',
      deletions: 'バックアップ情報',
      outbox: 'バックアップ情報',
    },
  },
};

export const notifications = {
  channel: {
    timer: 'タイマーの通知',
    timerStatus: '動作中のタイマー',
    reminder: '毎日のリマインダー',
  },
  workEnd: {
    title: '集中タイム終了',
    body: '記録して、{{minutes}}分休憩しましょう。',
  },
  breakEnd: {
    title: '休憩終了',
    body: '準備ができたら次のセットを始めましょう。',
  },
  reminder: {
    title: '勉強の時間です',
    body: '10分でも、積もれば力になります。',
  },
  denied: {
    title: '通知がオフになっています',
    message: 'タイマーの終了やリマインダーをお知らせできません。',
    action: '端末の設定を開く',
  },
  inexact: {
    title: 'タイマーの通知が遅れることがあります',
    message: '時間どおりに受け取るには「アラームとリマインダー」を許可してください。',
    action: 'アラームを許可',
  },
  failed: '通知を予約できませんでした',
};
