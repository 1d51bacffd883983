import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { CsvFile, FileSharing } from '../types';

/** The cache is the only private directory that react-native-share's FileProvider exposes. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/csv-export`;

/** Resolves to the URL of the written file. */
async function writeCsvFile({ name, content }: CsvFile): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await writeFile(path, content, 'utf8');
  return encodeURI(`file://${path}`);
}

async function deleteCachedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
}

async function shareCsvFiles(files: CsvFile[]): Promise<void> {
  // Files stay until the next export: on Android the receiver reads them after `open` resolves.
  await deleteCachedFiles();
  await mkdir(EXPORT_DIRECTORY);
  const urls = await Promise.all(files.map(writeCsvFile));
  await Share.open({ urls, type: 'text/csv', failOnCancel: false });
}

export const fileSharing: FileSharing = { shareCsvFiles, deleteCachedFiles };
