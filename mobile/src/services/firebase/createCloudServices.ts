import { DELETION_TIMEOUT_SECONDS } from '@tsumoru/schema';
import { CloudError, type CloudServices } from '../cloud';
import type { FirebaseClients } from './initializeFirebase';
import type * as Requests from './requests';
import { toCloudError } from './toCloudError';

/** Firestore Lite has no timeout of its own. */
const REQUEST_TIMEOUT_MS = 60_000;

async function rejectAfter<Result>(timeoutMs: number, request: Promise<Result>): Promise<Result> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise<never>((_resolve, reject) => {
    timeout = setTimeout(() => reject(new CloudError('unreachable')), timeoutMs);
  });
  return Promise.race([request, expiry]).finally(() => clearTimeout(timeout));
}

/** Firebase is loaded by the first request, so launch never waits for it. */
export function createCloudServices(loadClients: () => Promise<FirebaseClients>): CloudServices {
  let loading: Promise<[typeof Requests, FirebaseClients]> | undefined;

  async function sendRequest<Result>(
    request: (requests: typeof Requests, clients: FirebaseClients) => Result | Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    loading ??= Promise.all([import('./requests'), loadClients()]);
    try {
      return await rejectAfter(
        timeoutMs,
        loading.then((loaded) => request(...loaded)),
      );
    } catch (error) {
      throw toCloudError(error);
    }
  }

  const deletionTimeoutMs = DELETION_TIMEOUT_SECONDS * 1000;
  return {
    checkEntitlement: (receipt) =>
      sendRequest((api, clients) => api.checkEntitlement(clients, receipt)),
    account: {
      fetchAccount: () => sendRequest((api, clients) => api.fetchAccount(clients)),
      signUp: (...args) => sendRequest((api, clients) => api.signUp(clients, ...args)),
      signIn: (...args) => sendRequest((api, clients) => api.signIn(clients, ...args)),
      signOut: () => sendRequest((_api, clients) => clients.auth.signOut()),
      sendPasswordReset: (...args) =>
        sendRequest((api, clients) => api.sendPasswordReset(clients, ...args)),
      deleteAccount: (password) =>
        sendRequest((api, clients) => api.deleteAccount(clients, password), deletionTimeoutMs),
    },
    backup: {
      fetchEpoch: (userId) => sendRequest((api, clients) => api.fetchEpoch(clients, userId)),
      downloadPage: (...args) => sendRequest((api, clients) => api.downloadPage(clients, ...args)),
      upload: (...args) => sendRequest((api, clients) => api.uploadBatch(clients, ...args)),
      deleteAll: (target) =>
        sendRequest((api, clients) => api.deleteCloudData(clients, target), deletionTimeoutMs),
    },
  };
}
