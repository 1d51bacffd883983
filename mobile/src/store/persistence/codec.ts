import type { TableName } from '@tsumoru/domain/data';
import { memoizeByReference } from '@tsumoru/domain/collections';
import { getLogSummary } from '@tsumoru/domain/logSummary';
import type { Row, Shard } from '@tsumoru/domain/table';
import {
  deletionMarkerSchema,
  documentSchemas,
  logSummarySchema,
  outboxEntrySchema,
  recordSchemas,
  type DocumentName,
  type LogSummary,
  type StudyLog,
} from '@tsumoru/schema';
import * as z from 'zod';

const rowSchemas = { ...recordSchemas, deletions: deletionMarkerSchema, outbox: outboxEntrySchema };

// Every stored row is validated, and a compiled schema does that about ten times faster.
const getShardSchema = memoizeByReference((rowSchema: z.ZodType<Row, Row>) =>
  z.compile(z.array(rowSchema)),
);

const compiledSummarySchema = z.compile(logSummarySchema);

/** Returns `undefined` if `text` is not JSON or does not match `schema`. */
export function decodeJson<Value>(
  schema: z.ZodType<Value, Value>,
  text: string,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return z.validate(schema, value) ? value : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** A shard is one line of JSON rows. For logs, a line with their summary comes first. */
export function encodeShard(tableName: TableName, shard: Shard<Row>): string {
  const rowsLine = JSON.stringify(shard.rows);
  if (tableName !== 'logs') return rowsLine;
  return `${JSON.stringify(getLogSummary(shard as Shard<StudyLog>))}\n${rowsLine}`;
}

export function getRowsLine(shardText: string): string {
  return shardText.slice(shardText.indexOf('\n') + 1);
}

export function decodeRows(tableName: TableName, shardText: string): Row[] | undefined {
  return decodeJson(getShardSchema(rowSchemas[tableName]), getRowsLine(shardText));
}

/** Returns `undefined` if the summary line is missing or invalid. */
export function decodeLogSummary(shardText: string): LogSummary | undefined {
  const lineEnd = shardText.indexOf('\n');
  return lineEnd < 0 ? undefined : decodeJson(compiledSummarySchema, shardText.slice(0, lineEnd));
}

export function decodeDocument(name: DocumentName, text: string): unknown {
  return decodeJson<unknown>(documentSchemas[name], text);
}
