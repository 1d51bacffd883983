import type { Row, Shard } from '@tsumoru/domain/table';
import type { LogSummary } from '@tsumoru/schema';
import { decodeRows } from './codec';

/** A shard of logs that decodes `text` when `rows` is first read. If that fails, it is empty. */
export function createLazyShard(
  text: string,
  summary: LogSummary,
  onUnreadable: (text: string) => void,
): Shard<Row> {
  // Cleared after decoding, so the text can be garbage-collected.
  let pendingText: string | undefined = text;
  let rows: Row[] = [];

  function decodePendingText(): void {
    if (pendingText === undefined) return;
    const decodedRows = decodeRows('logs', pendingText);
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
