import {
  buildData,
  buildLog,
  buildPlanItem,
  buildTextbook,
  ENGLISH,
  MATH,
  NOW,
} from '../../../test/unit/records';
import { getDefaultSubjectId, listRecentContents, saveLog, searchLogs } from './logs';

describe('linked plan item', () => {
  const item = buildPlanItem({ plannedMinutes: 60 });
  const firstLog = buildLog({ planItemId: item.id, minutes: 30 });
  const data = buildData({ plans: [item], logs: [firstLog] });

  test('is ticked when its logs reach the planned minutes', () => {
    const change = saveLog(data, buildLog({ planItemId: item.id, minutes: 30 }), NOW);
    expect(change.save.plans).toMatchObject([{ id: item.id, done: true, doneAt: NOW }]);
  });

  test('does not count an edited log twice', () => {
    expect(saveLog(data, { ...firstLog, minutes: 45 }, NOW).save.plans).toEqual([]);
  });
});

describe('suggestions', () => {
  test('the default subject is that of the latest log', () => {
    expect(
      getDefaultSubjectId(buildData({ logs: [buildLog(), buildLog({ subjectId: 'english' })] })),
    ).toBe('english');
  });

  test('an archived subject is never the default', () => {
    const data = buildData({
      subjects: [{ ...MATH, archived: true }, ENGLISH],
      logs: [buildLog()],
    });
    expect(getDefaultSubjectId(data)).toBe('english');
  });

  test('recent contents are distinct and newest first', () => {
    const logs = ['A', 'B', '', 'A'].map((content) => buildLog({ content }));
    expect(listRecentContents(buildData({ logs }), 'math')).toEqual(['A', 'B']);
  });
});

describe('searchLogs', () => {
  const data = buildData({
    textbooks: [buildTextbook({ id: 'book', title: '青い問題集' })],
    logs: [
      buildLog({ id: 'byContent', content: 'Unit 12 (a+b)' }),
      buildLog({ id: 'byNote', content: 'Unit 3', note: 'ベクトルを復習' }),
      buildLog({ id: 'byTextbook', textbookId: 'book' }),
    ],
  });

  test.each([
    ['ＵＮＩＴ　１２', ['byContent']],
    ['(a+b', ['byContent']],
    ['ﾍﾞｸﾄﾙ unit', ['byNote']],
    ['べくとる', ['byNote']],
    ['問題集', ['byTextbook']],
    ['.*', []],
  ])('%s matches %j', (query, expectedIds) => {
    expect(searchLogs(data, query).map((log) => log.id)).toEqual(expectedIds);
  });
});
