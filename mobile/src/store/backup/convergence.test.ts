import { listSubjects } from '@tsumoru/domain/subjects';
import { findRow, listRows } from '@tsumoru/domain/table';
import { COLLECTION_NAMES } from '@tsumoru/schema';
import fc from 'fast-check';
import { createMemoryCloud, createSignedInPhone } from '../../../../test/unit/memoryCloud';
import {
  buildLog,
  buildPlanItem,
  buildSubject,
  buildTextbook,
} from '../../../../test/unit/records';
import { launchStore } from '../../../../test/unit/store';
import { CloudError } from '../../services/cloud';
import { saveGoal } from '../actions/goals';
import { commitLog, deleteLog } from '../actions/logs';
import { createRepeatRule, togglePlanItem } from '../actions/plans';
import { saveSubject } from '../actions/subjects';
import { saveTextbook } from '../actions/textbooks';
import { syncWithCloud } from './syncWithCloud';

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'saveLog',
    'saveLog',
    'deleteLog',
    'addSubject',
    'saveTextbook',
    'saveGoal',
    'editPlan',
    'relaunch',
    'sync',
    'sync',
    'sync',
  ),
  phoneIndex: fc.nat(1),
  recordIndex: fc.nat(4),
  value: fc.integer({ min: 1, max: 200 }),
  scope: fc.constantFrom('full', 'upload'),
  failingRequestIndex: fc.nat(24),
  isResponseLost: fc.boolean(),
});

/** Fails one request, either before it reaches the cloud or after the cloud has applied it. */
function createFlakyService(cloud, { failingRequestIndex, isResponseLost }) {
  let requestIndex = 0;
  const wrapRequest =
    (request) =>
    async (...args) => {
      if (requestIndex++ !== failingRequestIndex) return request(...args);
      if (isResponseLost) await request(...args);
      throw new CloudError('unreachable');
    };
  return Object.fromEntries(
    Object.entries(cloud).map(([name, request]) => [name, wrapRequest(request)]),
  );
}

async function runScenario(steps) {
  const cloud = createMemoryCloud();
  const phones = await Promise.all(
    [0, 1].map(() => createSignedInPhone({ subjects: [buildSubject()] })),
  );
  const expectedMinutesByLogId = new Map();

  for (const step of steps) {
    const { type, recordIndex, value } = step;
    const phone = phones[step.phoneIndex];
    const { store } = phone;
    const subjects = listSubjects(store.getState());
    const subjectId = subjects[recordIndex % subjects.length]?.id;
    const logId = `log-${recordIndex}`;
    phones.forEach(({ clock }) => clock.advanceBy(1000));

    if (type === 'saveLog') {
      commitLog(
        store,
        buildLog({ id: logId, subjectId, minutes: value, textbookId: 'book', pageTo: value }),
      );
      expectedMinutesByLogId.set(logId, value);
    } else if (type === 'deleteLog' && findRow(store.getState().logs, logId)) {
      deleteLog(store, logId);
      expectedMinutesByLogId.delete(logId);
    } else if (type === 'addSubject') {
      saveSubject(store, undefined, { name: `Subject ${recordIndex}`, color: '#3B82F0' });
    } else if (type === 'saveTextbook') {
      saveTextbook(store, buildTextbook({ id: 'book', subjectId, title: String(value) }));
    } else if (type === 'saveGoal') {
      saveGoal(store, { id: `goal-${step.phoneIndex}`, type: 'dailyMinutes', targetValue: value });
    } else if (type === 'editPlan') {
      const item = listRows(store.getState().plans).filter(({ ruleId }) => ruleId)[recordIndex];
      if (item) togglePlanItem(store, item);
      else createRepeatRule(store, buildPlanItem({ subjectId }), [1]);
    } else if (type === 'relaunch') {
      await store.flush();
      phone.store = await launchStore(phone.storage, phone.clock);
    } else if (type === 'sync') {
      await syncWithCloud(store, createFlakyService(cloud, step), step.scope);
    }
  }

  for (const { store } of [...phones, ...phones, ...phones])
    await syncWithCloud(store, cloud, 'full');
  return { states: phones.map(({ store }) => store.getState()), expectedMinutesByLogId };
}

function assertForAllScenarios(assertResult) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertResult(await runScenario(steps))),
    { numRuns: 100 },
  );
}

/** `achievedAt` is left out because each phone records when it saw the goal achieved. */
function listRecords(state) {
  return COLLECTION_NAMES.flatMap((name) => listRows(state[name]))
    .map(({ achievedAt, ...record }) => record)
    .sort((left, right) => left.id.localeCompare(right.id));
}

test('two phones converge on the same records', () =>
  assertForAllScenarios(({ states }) =>
    expect(listRecords(states[0])).toEqual(listRecords(states[1])),
  ));

test('the last edit or deletion of every log is kept', () =>
  assertForAllScenarios(({ states, expectedMinutesByLogId }) => {
    expect(new Map(listRows(states[0].logs).map((log) => [log.id, log.minutes]))).toEqual(
      expectedMinutesByLogId,
    );
  }));

test('every log refers to an existing subject', () =>
  assertForAllScenarios(({ states: [state] }) => {
    expect(listRows(state.logs).filter((log) => !findRow(state.subjects, log.subjectId))).toEqual(
      [],
    );
  }));
