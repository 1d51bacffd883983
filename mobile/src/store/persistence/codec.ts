import type { TableName } from '@tsumoru/domain/data';
import { memoizeByReference } from '@tsumoru/domain/collections';
import type { Row } from '@tsumoru/domain/table';
import {
  deletionMarkerSchema,
  documentSchemas,
  outboxEntrySchema,
  recordSchemas,
  type DocumentName,
} from '@tsumoru/schema';
import * as z from 'zod';

const rowSchemas = { ...recordSchemas, deletions: deletionMarkerSchema, outbox: outboxEntrySchema };

// Launch validates every stored row, and a compiled schema does that about ten times faster.
const getShardSchema = memoizeByReference((rowSchema: z.ZodType<Row, Row>) =>
  z.compile(z.array(rowSchema)),
);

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

export function decodeShard(tableName: TableName, text: string): Row[] | undefined {
  return decodeJson(getShardSchema(rowSchemas[tableName]), text);
}

export function decodeDocument(name: DocumentName, text: string): unknown {
  return decodeJson<unknown>(documentSchemas[name], text);
}
