import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => {
  const fs = require('node:fs');
  return {
    CachesDirectoryPath: fs.mkdtempSync(`${require('node:os').tmpdir()}/tsumoru-cache-`),
    exists: async (path) => fs.existsSync(path),
    mkdir: (path) => fs.promises.mkdir(path, { recursive: true }),
    // Like the library, this rejects if `path` does not exist.
    unlink: (path) => fs.promises.rm(path, { recursive: true }),
    writeFile: jest.fn(fs.promises.writeFile),
  };
});

const logsFile = { name: '記録 100%.csv', content: '\uFEFFsubject\r\n数学\r\n' };
const plansFile = { name: 'plans.csv', content: '\uFEFFdate\r\n' };

function listCachedFiles() {
  return readdirSync(CachesDirectoryPath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

beforeEach(() => jest.clearAllMocks());
afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

test('shares the URL of every file, with its content unchanged', async () => {
  await fileSharing.shareCsvFiles([logsFile, plansFile]);
  const [{ urls }] = Share.open.mock.lastCall;
  const contents = urls.map((url) => readFileSync(fileURLToPath(url), 'utf8'));
  expect(contents).toEqual([logsFile.content, plansFile.content]);
});

test('opens one CSV share sheet that does not reject on cancel', async () => {
  await fileSharing.shareCsvFiles([logsFile, plansFile]);
  expect(Share.open.mock.calls).toMatchObject([[{ type: 'text/csv', failOnCancel: false }]]);
});

test('keeps only the files of the latest export', async () => {
  await fileSharing.shareCsvFiles([logsFile]);
  await fileSharing.shareCsvFiles([plansFile]);
  expect(listCachedFiles()).toEqual(['plans.csv']);
});

test('rejects without opening the share sheet when a write fails', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(fileSharing.shareCsvFiles([logsFile])).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('deleteCachedFiles removes the exported files', async () => {
  await fileSharing.shareCsvFiles([logsFile, plansFile]);
  await fileSharing.deleteCachedFiles();
  expect(listCachedFiles()).toEqual([]);
});

test('deleteCachedFiles resolves when there is nothing to delete', async () => {
  await fileSharing.deleteCachedFiles();
  await expect(fileSharing.deleteCachedFiles()).resolves.toBeUndefined();
});
