import type { RecordBatch } from '@tsumoru/domain/merge';
import type { AccountEpoch, CollectionName, Entitlement, Receipt } from '@tsumoru/schema';

export type CloudErrorCode =
  | 'unreachable'
  | 'refused'
  | 'newerFormat'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'unknown';

/** Every cloud service rejects with this error type. */
export class CloudError extends Error {
  readonly code: CloudErrorCode;

  constructor(code: CloudErrorCode, cause?: unknown) {
    super(`Cloud request failed with code "${code}"`, { cause });
    this.code = code;
  }
}

export function getCloudErrorCode(error: unknown): CloudErrorCode {
  return error instanceof CloudError ? error.code : 'unknown';
}

export interface Account {
  userId: string;
  email: string;
}

export interface AccountService {
  /** The persisted sign-in. Works offline. */
  fetchAccount(): Promise<Account | null>;
  signUp(email: string, password: string): Promise<Account>;
  signIn(email: string, password: string): Promise<Account>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string, language: string): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

export interface BackupPage {
  batch: RecordBatch;
  /** Where the next download continues. `undefined` while the collection is empty. */
  cursor: string | undefined;
  hasMore: boolean;
}

export interface BackupService {
  fetchEpoch(userId: string): Promise<number>;
  downloadPage(userId: string, collection: CollectionName, cursor?: string): Promise<BackupPage>;
  /** Atomic. Rejects with code `refused` if the rules deny any document. */
  upload(target: AccountEpoch, batch: RecordBatch): Promise<void>;
  /** Does nothing if the account has already moved past `target.epoch`. */
  deleteAll(target: AccountEpoch): Promise<void>;
}

export interface CloudServices {
  account: AccountService;
  backup: BackupService;
  /** Verifies `receipt`; without one, reports the signed-in account's entitlement. */
  checkEntitlement(receipt?: Receipt): Promise<Entitlement>;
}
