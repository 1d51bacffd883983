import { addDays, DAY_MS, getWeekday, listWeekDays, SECOND_MS } from '@tsumoru/domain/days';
import { listDayPlanItems } from '@tsumoru/domain/plans';
import { listRepeatRules } from '@tsumoru/domain/repeats';
import { listRows } from '@tsumoru/domain/table';
import fc from 'fast-check';
import { buildPlanItem } from '../../../../test/unit/records';
import { createTestStore, launchStore } from '../../../../test/unit/store';
import {
  copyLastWeek,
  createRepeatRule,
  deletePlanItems,
  deleteSeries,
  editSeries,
  extendRepeatRules,
  movePlanItem,
  savePlanItem,
  togglePlanItem,
} from './plans';
import { checkEntitlement } from './plus';

const MONDAY = '2027-01-11';
const NEXT_MONDAY = '2027-01-18';

let storage, store, clock;

const listWeekItems = (day) =>
  listWeekDays(day).flatMap((weekDay) => listDayPlanItems(store.getState().plans, weekDay));
const listWeekdays = (day) => listWeekItems(day).map((item) => getWeekday(item.date));
const getRule = () => listRepeatRules(store.getState().plans)[0];

async function openAppAfter(dayCount, plan = 'plusLifetime') {
  clock.advanceBy(dayCount * DAY_MS);
  await checkEntitlement(store, { checkEntitlement: async () => ({ plan }) });
  extendRepeatRules(store);
}

async function createPlusStore() {
  ({ storage, store, clock } = await createTestStore(
    {},
    { backup: { userId: 'user', pendingDeletions: [] } },
  ));
  await openAppAfter(0);
}

function editFrom(day, weekdays, fields = {}) {
  const [original] = listDayPlanItems(store.getState().plans, day);
  editSeries(store, { rule: getRule(), original, edited: { ...original, ...fields }, weekdays });
  extendRepeatRules(store);
}

describe('a Monday, Wednesday, Friday rule', () => {
  async function createRule() {
    await createPlusStore();
    createRepeatRule(store, buildPlanItem({ date: MONDAY }), [1, 3, 5]);
  }

  beforeEach(createRule);

  test('gives three items a week however often the app opens', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.nat(60), { maxLength: 6 }), async (gaps) => {
        await createRule();
        for (const dayCount of gaps) await openAppAfter(dayCount);
        for (let day = MONDAY; day <= addDays(store.getState().today, 28); day = addDays(day, 7)) {
          expect(listWeekdays(day)).toEqual([1, 3, 5]);
        }
      }),
      { numRuns: 40 },
    ));

  test('is extended without changing an existing item, after any edits', () => {
    const edits = {
      move: (item, { dayCount }) => movePlanItem(store, item.id, addDays(item.date, dayCount)),
      toggle: (item) => togglePlanItem(store, item),
      deleteSeries: (item) => deleteSeries(store, getRule(), item),
      editSeries: (original, { weekdays, plannedMinutes }) =>
        editSeries(store, {
          rule: getRule(),
          original,
          edited: { ...original, plannedMinutes },
          weekdays,
        }),
    };
    const stepArbitrary = fc.record({
      editName: fc.constantFrom(...Object.keys(edits)),
      itemIndex: fc.nat(5),
      dayCount: fc.integer({ min: -3, max: 9 }),
      weekdays: fc.subarray([1, 2, 5]),
      plannedMinutes: fc.integer({ min: 5, max: 90 }),
    });
    const listItems = () =>
      listRows(store.getState().plans).map(({ createdAt, updatedAt, ...item }) => item);

    return fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
        await createRule();
        for (const step of steps) {
          clock.advanceBy(SECOND_MS);
          const item = [MONDAY, NEXT_MONDAY].flatMap(listWeekItems)[step.itemIndex];
          if (item?.ruleId) edits[step.editName](item, step);
          const editedItems = listItems();
          extendRepeatRules(store);
          expect(listItems()).toEqual(expect.arrayContaining(editedItems));
        }
      }),
    );
  });

  test('is checked at launch without decoding past months', async () => {
    await openAppAfter(60);
    await store.flush();
    const parseJson = jest.spyOn(JSON, 'parse');
    extendRepeatRules(await launchStore(storage, clock));
    expect(parseJson).not.toHaveBeenCalledWith(expect.stringContaining(NEXT_MONDAY));
    parseJson.mockRestore();
  });

  test('commits nothing when its items already exist', () => {
    const listener = jest.fn();
    store.subscribe(listener);
    extendRepeatRules(store);
    expect(listener).not.toHaveBeenCalled();
  });

  test('generates nothing during a lapse', async () => {
    await openAppAfter(70, 'free');
    expect(listWeekdays(store.getState().today)).toEqual([]);
  });

  test('resumes from the day of renewal, a Thursday', async () => {
    await openAppAfter(63, 'free');
    await openAppAfter(7);
    expect(listWeekdays(store.getState().today)).toEqual([5]);
  });

  test('does not regenerate a deleted item', async () => {
    deletePlanItems(store, [listWeekItems(MONDAY)[1].id]);
    await openAppAfter(1);
    expect(listWeekdays(MONDAY)).toEqual([1, 5]);
  });

  test('does not regenerate a moved item', async () => {
    movePlanItem(store, listWeekItems(MONDAY)[0].id, '2027-01-12');
    await openAppAfter(1);
    expect(listWeekdays(MONDAY)).toEqual([2, 3, 5]);
  });

  test('gives each item its own done state', () => {
    togglePlanItem(store, listWeekItems(MONDAY)[0]);
    expect(listWeekItems(MONDAY).map((item) => item.done)).toEqual([true, false, false]);
  });

  test('keeps its id when edited', () => {
    const { id } = getRule();
    editFrom(NEXT_MONDAY, [1]);
    expect(listRepeatRules(store.getState().plans)).toMatchObject([{ id }]);
  });

  test('"This and later" leaves earlier items unchanged', () => {
    editFrom('2027-01-13', [1, 3, 5], { plannedMinutes: 45 });
    expect(listWeekItems(MONDAY).map((item) => item.plannedMinutes)).toEqual([30, 45, 45]);
  });

  test('new weekdays apply from the edited item', () => {
    editFrom(NEXT_MONDAY, [2, 5]);
    expect([listWeekdays(MONDAY), listWeekdays(NEXT_MONDAY)]).toEqual([
      [1, 3, 5],
      [2, 5],
    ]);
  });

  test('editing the minutes keeps items of an earlier set of weekdays', () => {
    editFrom(NEXT_MONDAY, [1, 4]);
    editFrom('2027-01-13', [1, 4], { plannedMinutes: 60 });
    expect(listWeekdays(MONDAY)).toEqual([1, 3, 5]);
  });

  test('a dropped weekday can be added again', () => {
    editFrom(MONDAY, [1]);
    editFrom(MONDAY, [1, 3, 5]);
    expect(listWeekdays(NEXT_MONDAY)).toEqual([1, 3, 5]);
  });

  test('a moved item that ends the series keeps its edits', () => {
    movePlanItem(store, listWeekItems(MONDAY)[0].id, '2027-01-12');
    editFrom('2027-01-12', [], { plannedMinutes: 45 });
    expect(listWeekItems(MONDAY)).toMatchObject([{ date: '2027-01-12', plannedMinutes: 45 }]);
  });

  test('deleting "This and later" ends the series', async () => {
    deleteSeries(store, getRule(), listWeekItems(MONDAY)[1]);
    await openAppAfter(70);
    expect([listWeekdays(MONDAY), listWeekdays(store.getState().today)]).toEqual([[1], []]);
  });

  test('is not copied by "Copy last week"', () => {
    expect(copyLastWeek(store, NEXT_MONDAY)).toEqual([]);
  });
});

describe('a one-off item that is done', () => {
  const item = buildPlanItem({ date: '2027-01-06', done: true });

  beforeEach(async () => {
    await createPlusStore();
    savePlanItem(store, item);
  });

  test('is copied to the same weekday, unticked', () => {
    copyLastWeek(store, MONDAY);
    expect(listWeekItems(MONDAY)).toMatchObject([{ date: '2027-01-13', done: false }]);
  });

  test('is not copied twice', () => {
    copyLastWeek(store, MONDAY);
    expect(copyLastWeek(store, MONDAY)).toEqual([]);
  });

  test('keeps its id and done state when it becomes a series', () => {
    createRepeatRule(store, item, [3]);
    expect(listWeekItems(item.date)).toMatchObject([{ id: item.id, done: true }]);
  });
});
