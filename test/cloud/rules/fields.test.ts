import { COLLECTION_NAMES, recordSchemas } from '@tsumoru/schema';
import fc from 'fast-check';
import { buildCompleteRecord } from '../support/completeRecords';
import { getDecision } from '../support/getDecision';
import {
  createAccount,
  PLUS_ENTITLEMENT,
  setUpRulesEnvironment,
  uploadVersions,
} from '../support/rulesEnvironment';
import { createArbitrary, getJsonSchema, listInvalidValues } from '../support/schemaValues';

setUpRulesEnvironment();

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const schema = getJsonSchema(collection);
  const record = buildCompleteRecord(collection);
  let account;

  // This account stays empty, so a write is never denied for being an older version.
  beforeAll(async () => {
    account = await createAccount(PLUS_ENTITLEMENT);
  });

  const uploadWith = (overrides) =>
    getDecision(uploadVersions(account, collection, [record], overrides));

  test('allows every record that the schema accepts', async () => {
    const recordArbitrary = createArbitrary(schema).map((fields) =>
      recordSchemas[collection].parse(fields),
    );
    const batchArbitrary = fc.uniqueArray(recordArbitrary, {
      minLength: 1,
      selector: ({ id }) => id,
    });
    await fc.assert(
      fc.asyncProperty(batchArbitrary, async (records) => {
        const owner = await createAccount(PLUS_ENTITLEMENT);
        expect(await getDecision(uploadVersions(owner, collection, records))).toBe('allowed');
      }),
      { numRuns: 20, examples: [[[record]]], endOnFailure: true },
    );
  });

  test.each(Object.keys(schema.properties))('denies invalid values of %s', async (field) => {
    for (const value of [null, ...listInvalidValues(schema.properties[field], record[field])]) {
      const decision = await uploadWith({ [field]: value });
      expect({ value, decision }).toEqual({ value, decision: 'denied' });
    }
  });

  test.each([...schema.required, 'syncedAt'])('denies a document without %s', async (field) => {
    expect(await uploadWith({ [field]: undefined })).toBe('denied');
  });

  test.each([
    ['an unknown field', { plan: 'plusLifetime' }],
    ['an id that differs from the document id', { id: 'other-id' }],
    ['a syncedAt set by the client', { syncedAt: new Date(0) }],
    ['a deletion marker that keeps the content', { deleted: true }],
  ])('denies %s', async (_description, overrides) => {
    expect(await uploadWith(overrides)).toBe('denied');
  });

  test('denies an oversized document id', async () => {
    const upload = uploadVersions(account, collection, [{ ...record, id: 'a'.repeat(65) }]);
    expect(await getDecision(upload)).toBe('denied');
  });
});

test('denies a second profile document', async () => {
  const account = await createAccount(PLUS_ENTITLEMENT);
  const profile = { ...buildCompleteRecord('profile'), id: 'second' };
  expect(await getDecision(uploadVersions(account, 'profile', [profile]))).toBe('denied');
});

test('allows a batch of 500 logs with every optional field', async () => {
  const account = await createAccount(PLUS_ENTITLEMENT);
  const log = buildCompleteRecord('logs');
  const logs = Array.from({ length: 500 }, (_, index) => ({ ...log, id: `log-${index}` }));
  expect(await getDecision(uploadVersions(account, 'logs', logs))).toBe('allowed');
});
