import { COLLECTION_NAMES } from '@tsumoru/schema';
import { buildCompleteRecord } from '../support/completeRecords';
import { getDecision } from '../support/getDecision';
import {
  createAccount,
  PLUS_ENTITLEMENT,
  setUpRulesEnvironment,
  uploadVersions,
} from '../support/rulesEnvironment';

setUpRulesEnvironment();

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const record = buildCompleteRecord(collection);
  const versions = { record, marker: { collection, id: record.id, updatedAt: 1 } };
  let account;

  beforeEach(async () => {
    account = await createAccount(PLUS_ENTITLEMENT);
  });

  const uploadVersion = (version, overrides) =>
    uploadVersions(account, collection, [version], overrides);

  test.each([
    ['record', 9, 'record', 'denied'],
    ['record', 10, 'record', 'allowed'],
    ['record', 11, 'record', 'allowed'],
    ['marker', 9, 'record', 'denied'],
    ['marker', 11, 'record', 'allowed'],
    ['record', 9, 'marker', 'denied'],
    ['record', 11, 'marker', 'allowed'],
  ])(
    'a %s at version %i over a %s at version 10 is %s',
    async (incomingKind, updatedAt, storedKind, expected) => {
      await uploadVersion({ ...versions[storedKind], updatedAt: 10 });
      expect(await getDecision(uploadVersion({ ...versions[incomingKind], updatedAt }))).toBe(
        expected,
      );
    },
  );

  test('a marker with deleted set to false is denied', async () => {
    expect(await getDecision(uploadVersion(versions.marker, { deleted: false }))).toBe('denied');
  });

  test('a marker can have mergedIntoId only in subjects', async () => {
    const decision = await getDecision(uploadVersion({ ...versions.marker, mergedIntoId: 'math' }));
    expect(decision).toBe(collection === 'subjects' ? 'allowed' : 'denied');
  });
});
