import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { ENTITLEMENT_TTL_MS } from '@tsumoru/schema';
import { doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { toDocumentFields } from '../../../mobile/src/services/firebase/cloudDocuments';

export const PLUS_ENTITLEMENT = {
  plan: 'plusLifetime',
  validUntil: Date.now() + ENTITLEMENT_TTL_MS,
};

let environment;

/** Gives the calling test file a project of its own in the Firestore emulator. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync(join(__dirname, '../../../backend/firestore.rules'), 'utf8');
    const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  });
  afterAll(() => environment.cleanup());
}

export function writeAsServer(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields),
  );
}

/** The client is signed out if `userId` is undefined. */
export function createClient(userId) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore({ ignoreUndefinedProperties: true });
}

export async function createAccount(entitlement) {
  const userId = randomUUID();
  if (entitlement) await writeAsServer(`entitlements/${userId}`, entitlement);
  return { userId, firestore: createClient(userId) };
}

export function getRecordRef({ firestore, userId }, collection, id) {
  return doc(firestore, 'users', userId, collection, id);
}

/** Writes one batch as the app does, with `overrides` applied to each document. */
export function uploadVersions(account, collection, versions, overrides = {}) {
  const batch = writeBatch(account.firestore);
  for (const version of versions) {
    const fields = { ...toDocumentFields(version, 0), syncedAt: serverTimestamp(), ...overrides };
    batch.set(getRecordRef(account, collection, version.id), fields);
  }
  return batch.commit();
}
