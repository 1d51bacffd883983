import fc from 'fast-check';
import {
  buildData,
  buildGoal,
  buildLog,
  buildTextbook,
  NOW,
  TODAY,
} from '../../../test/unit/records';
import { applyChange } from './applyChange';
import { saveLog } from './logs';
import { findRow } from './table';
import {
  createNextPass,
  deleteTextbook,
  estimateFinishDay,
  findProgressRollback,
  getProgressPercent,
  setCurrentPage,
} from './textbooks';

const buildPageLog = (pageFrom, pageTo, date = TODAY) =>
  buildLog({ textbookId: 'book', pageFrom, pageTo, date });

test('progress is the furthest page logged, in any order', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 200 })), (pages) => {
      let data = buildData({ textbooks: [buildTextbook({ id: 'book' })] });
      for (const page of pages)
        data = applyChange(data, saveLog(data, buildPageLog(1, page), NOW), NOW);
      expect(findRow(data.textbooks, 'book').current).toBe(Math.max(0, ...pages));
    }),
  );
});

test.each([
  [199, 200, 99],
  [29, 100, 29],
  [200, 200, 100],
])('%i of %i pages is %i percent', (current, total, expected) => {
  expect(getProgressPercent({ current, total })).toBe(expected);
});

test('completedAt is set on reaching the total', () => {
  expect(setCurrentPage(buildTextbook(), 200, NOW).completedAt).toBe(NOW);
});

test('completedAt is cleared below the total', () => {
  expect(
    setCurrentPage(buildTextbook({ current: 200, completedAt: 1 }), 150, NOW).completedAt,
  ).toBeUndefined();
});

test('another pass starts at page 0 with the next pass number', () => {
  const finished = buildTextbook({ current: 200, manualCurrent: 20, completedAt: 1 });
  expect(createNextPass(finished, 'next', NOW)).toMatchObject({
    id: 'next',
    current: 0,
    manualCurrent: 0,
    pass: 2,
    completedAt: undefined,
  });
});

test('deleting a textbook removes its goal and no log', () => {
  const goal = buildGoal({ type: 'textbookFinish', textbookId: 'book' });
  const data = buildData({ goals: [goal], logs: [buildPageLog(1, 5)] });
  expect(deleteTextbook(data, 'book')).toEqual({
    remove: { textbooks: ['book'], goals: [goal.id] },
  });
});

describe('findProgressRollback', () => {
  function findPage({ manualCurrent = 0, logs, removedPage = 180 }) {
    const data = buildData({
      textbooks: [buildTextbook({ id: 'book', current: 180, manualCurrent })],
      logs,
    });
    return findProgressRollback(data, buildPageLog(1, removedPage))?.page;
  }

  test('offers the highest remaining logged page', () => {
    expect(findPage({ logs: [buildPageLog(1, 50)] })).toBe(50);
  });

  test('offers the manually set page if that is higher', () => {
    expect(findPage({ manualCurrent: 70, logs: [buildPageLog(1, 50)] })).toBe(70);
  });

  test('offers nothing if another log reaches the same page', () => {
    expect(findPage({ logs: [buildPageLog(1, 180)] })).toBeUndefined();
  });

  test('offers nothing for a log that did not set the progress', () => {
    expect(findPage({ logs: [], removedPage: 40 })).toBeUndefined();
  });
});

describe('estimateFinishDay', () => {
  function estimateFrom(current, logs) {
    return estimateFinishDay(
      buildData({ logs }).logs,
      buildTextbook({ id: 'book', current }),
      TODAY,
    );
  }

  test('divides the new pages by 14 days', () => {
    const logs = [
      buildPageLog(1, 40, '2026-12-01'),
      buildPageLog(41, 100, '2027-01-02'),
      buildPageLog(101, 180),
    ];
    expect(estimateFrom(180, logs)).toBe('2027-01-09');
  });

  test('counts only the days since a new textbook was started', () => {
    expect(estimateFrom(40, [buildPageLog(1, 20, '2027-01-06'), buildPageLog(21, 40)])).toBe(
      '2027-01-15',
    );
  });

  test('has no estimate from a single day', () => {
    expect(estimateFrom(40, [buildPageLog(1, 20), buildPageLog(21, 40)])).toBeUndefined();
  });

  test('has no estimate from revision of earlier pages', () => {
    const logs = [
      buildPageLog(1, 100, '2026-12-01'),
      buildPageLog(1, 20, '2027-01-06'),
      buildPageLog(21, 40),
    ];
    expect(estimateFrom(100, logs)).toBeUndefined();
  });
});
