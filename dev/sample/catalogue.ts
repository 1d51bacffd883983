import { subjectColors } from '@tsumoru/theme';

const { blue, purple, red, green, orange } = subjectColors;

export const SAMPLE_TEXT = {
  en: {
    subjects: [
      {
        name: 'Math',
        color: blue,
        textbook: 'Math I+A Workbook',
        contents: ['Quadratic functions', 'Trigonometry', 'Probability', 'Redo mistakes'],
      },
      {
        name: 'English',
        color: purple,
        textbook: 'Core Words 1900',
        contents: ['Vocabulary', 'Long reading', 'Listening', 'Grammar drills'],
      },
      {
        name: 'Japanese',
        color: red,
        textbook: 'Classical Grammar',
        contents: ['Old grammar', 'Kanji', 'Modern essays'],
      },
      {
        name: 'Science',
        color: green,
        textbook: 'Basic Chemistry',
        contents: ['Moles and mass', 'Ionic bonds', 'Acids and bases'],
      },
      {
        name: 'Social Studies',
        color: orange,
        textbook: 'Japan Through Time',
        contents: ['Edo period review', 'Meiji reforms', 'Map work'],
      },
    ],
    note: 'Go over the last three questions again.',
    tests: {
      regular: { name: 'Term test', organizer: undefined },
      mock: { name: 'National Mock', organizer: 'Aoba Prep' },
      pastPaper: { name: 'Entrance paper', organizer: 'Minato University' },
    },
  },
  ja: {
    subjects: [
      {
        name: '数学',
        color: blue,
        textbook: '数学I・A 問題集',
        contents: ['二次関数', '三角比', '確率', '解き直し'],
      },
      {
        name: '英語',
        color: purple,
        textbook: '必修英単語1900',
        contents: ['英単語', '長文読解', 'リスニング', '文法演習'],
      },
      {
        name: '国語',
        color: red,
        textbook: '古典文法ドリル',
        contents: ['古典文法', '漢字', '評論文'],
      },
      {
        name: '理科',
        color: green,
        textbook: '化学基礎ノート',
        contents: ['物質量', 'イオン結合', '酸と塩基'],
      },
      {
        name: '社会',
        color: orange,
        textbook: '日本史の流れ',
        contents: ['江戸時代の復習', '明治維新', '地図の読み取り'],
      },
    ],
    note: '最後の3問をもう一度解く。',
    tests: {
      regular: { name: '定期テスト', organizer: undefined },
      mock: { name: '全国模試', organizer: '青葉予備校' },
      pastPaper: { name: '一般入試', organizer: 'みなと大学' },
    },
  },
};
