import {
  DELETION_TIMEOUT_SECONDS,
  epochSchema,
  FUNCTIONS_REGION,
  receiptSchema,
  type Entitlement,
} from '@tsumoru/schema';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as z from 'zod';
import { authenticateCaller, deleteUserAccount } from './accounts';
import { checkAccountEntitlement } from './checkAccountEntitlement';
import { deleteBackup } from './deleteBackup';
import { FREE_ENTITLEMENT } from './entitlements';
import type { ReceiptReader } from './receipts/receiptReader';
import { verifyReceipt } from './verifyReceipt';

const DELETION_OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: DELETION_TIMEOUT_SECONDS };

const checkRequestSchema = z.object({ receipt: receiptSchema.optional() });
const deletionRequestSchema = z.object({ userId: z.string(), epoch: epochSchema });

function parseRequest<Data>(schema: z.ZodType<Data>, request: CallableRequest<unknown>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

async function checkEntitlement(
  readReceipt: ReceiptReader,
  request: CallableRequest<unknown>,
): Promise<Entitlement> {
  const { receipt } = parseRequest(checkRequestSchema, request);
  if (!request.auth) {
    return (await verifyReceipt(readReceipt, receipt))?.entitlement ?? FREE_ENTITLEMENT;
  }
  const userId = await authenticateCaller(request);
  const entitlement = await checkAccountEntitlement(readReceipt, userId, receipt);
  // The account can be deleted while the check waits for the store.
  await authenticateCaller(request);
  return entitlement;
}

async function deleteCloudData(request: CallableRequest<unknown>): Promise<void> {
  const userId = await authenticateCaller(request);
  const target = parseRequest(deletionRequestSchema, request);
  if (target.userId !== userId) {
    throw new HttpsError('permission-denied', 'userId does not match the ID token.');
  }
  await deleteBackup(target);
}

async function deleteAccount(request: CallableRequest<unknown>): Promise<void> {
  await deleteUserAccount(await authenticateCaller(request));
}

/** `secrets` are those that `readReceipt` needs. Only `checkEntitlement` can access them. */
export function createCallables(
  readReceipt: ReceiptReader,
  secrets: CallableOptions['secrets'] = [],
) {
  return {
    checkEntitlement: onCall({ region: FUNCTIONS_REGION, secrets }, (request) =>
      checkEntitlement(readReceipt, request),
    ),
    deleteCloudData: onCall(DELETION_OPTIONS, deleteCloudData),
    deleteAccount: onCall(DELETION_OPTIONS, deleteAccount),
  };
}
