import { TABLE_NAMES, type TableName } from '@tsumoru/domain/data';
import { DOCUMENT_NAMES, type DocumentName } from '@tsumoru/schema';

const PREFIX = 'tsumoru';

export const FORMAT_VERSION_KEY = `${PREFIX}:format`;
export const JOURNAL_KEY = `${PREFIX}:journal`;
const QUARANTINE_PREFIX = `${PREFIX}:quarantine:`;

export interface ShardAddress {
  tableName: TableName;
  partitionKey: string;
  shardIndex: number;
}

export function getDocumentKey(name: DocumentName): string {
  return `${PREFIX}:${name}`;
}

export function parseDocumentKey(key: string): DocumentName | undefined {
  return DOCUMENT_NAMES.find((name) => getDocumentKey(name) === key);
}

export function getShardKey({ tableName, partitionKey, shardIndex }: ShardAddress): string {
  return `${PREFIX}:${tableName}:${partitionKey}:${shardIndex}`;
}

export function parseShardKey(key: string): ShardAddress | undefined {
  const [prefix, name, partitionKey, index] = key.split(':');
  const tableName = TABLE_NAMES.find((candidate) => candidate === name);
  const shardIndex = Number(index);
  if (prefix !== PREFIX || !tableName || !partitionKey || !Number.isInteger(shardIndex)) {
    return undefined;
  }
  return { tableName, partitionKey, shardIndex };
}

/** `sequenceNumber` keeps a second unreadable value of the same key from replacing the first. */
export function getQuarantineKey(originalKey: string, sequenceNumber: number): string {
  return `${QUARANTINE_PREFIX}${sequenceNumber}:${originalKey}`;
}

export function isQuarantineKey(key: string): boolean {
  return key.startsWith(QUARANTINE_PREFIX);
}

export function getOriginalKey(quarantineKey: string): string {
  return quarantineKey.slice(quarantineKey.indexOf(':', QUARANTINE_PREFIX.length) + 1);
}
