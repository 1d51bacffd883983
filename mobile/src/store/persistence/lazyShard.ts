import type { TableName } from '@tsumoru/domain/data';
import type { Row, Shard } from '@tsumoru/domain/table';
import { decodeLogSummary, decodeRows } from './codec';

/** A shard that decodes `text` when `rows` is first read. If that fails, it is empty. */
export function createLazyShard(
  tableName: TableName,
  text: string,
  onUnreadable: (text: string) => void,
): Shard<Row> {
  const summary = tableName === 'logs' ? decodeLogSummary(text) : undefined;
  // Cleared after decoding, so the text can be garbage-collected.
  let pendingText: string | undefined = text;
  let rows: Row[] = [];

  function decodePendingText(): void {
    if (pendingText === undefined) return;
    const decodedRows = decodeRows(tableName, pendingText);
    if (decodedRows) rows = decodedRows;
    else onUnreadable(pendingText);
    pendingText = undefined;
  }

  return {
    get rows() {
      decodePendingText();
      return rows;
    },
    get storedSummary() {
      return pendingText === undefined ? undefined : summary;
    },
  };
}
