import { readFileSync } from 'node:fs';
import { createMemoryStorage } from '../../../../test/unit/memoryStorage';
import { launchStore, toStorageEntries } from '../../../../test/unit/store';
import { FORMAT_VERSION_KEY } from './keys';
import { loadData } from './loadData';
import { getLatestVersion, MIGRATIONS } from './migrations';

const latestVersion = getLatestVersion(MIGRATIONS);

/** A fixture writes a value of several lines as `{ "lines": [...] }`. */
function encodeFixtureValue(value) {
  return (value.lines ?? [value]).map((line) => JSON.stringify(line)).join('\n');
}

/** Every fixture holds the same student, as stored by that format version. */
function readFixture(version) {
  const values = JSON.parse(readFileSync(`test/fixtures/format-${version}.json`, 'utf8'));
  return new Map(Object.entries(values).map(([key, value]) => [key, encodeFixtureValue(value)]));
}

test.each(Array.from({ length: latestVersion }, (_, index) => index + 1))(
  'format %i opens whole',
  async (version) => {
    const data = (await launchStore(createMemoryStorage(readFixture(version)))).getState();
    const entries = [...toStorageEntries(data), [FORMAT_VERSION_KEY, String(latestVersion)]];
    expect(new Map(entries)).toEqual(readFixture(latestVersion));
  },
);

test('opening format 1 changes only the stored version', async () => {
  const storage = createMemoryStorage(readFixture(1));
  await launchStore(storage);
  expect(storage.values).toEqual(readFixture(1).set(FORMAT_VERSION_KEY, '2'));
});

test('a new installation records the latest version', async () => {
  const storage = createMemoryStorage();
  await launchStore(storage);
  expect(storage.values.get(FORMAT_VERSION_KEY)).toBe(String(latestVersion));
});

test('only the missing migrations run, in order', async () => {
  const appliedNames = [];
  const migrations = ['1 to 2', '2 to 3', '3 to 4'].map(
    (name) => async () => appliedNames.push(name),
  );
  await loadData(createMemoryStorage([[FORMAT_VERSION_KEY, '2']]), jest.fn(), migrations);
  expect(appliedNames).toEqual(['2 to 3', '3 to 4']);
});

test('an interrupted upgrade resumes at the migration that failed', async () => {
  const storage = createMemoryStorage([[FORMAT_VERSION_KEY, '1']]);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('killed'))];
  await expect(loadData(storage, jest.fn(), migrations)).rejects.toThrow('killed');
  await loadData(storage, jest.fn(), migrations);
  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
});
