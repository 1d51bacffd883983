import { initializeApp } from 'firebase-admin/app';
import { createCallables } from './createCallables';
import { readStoreReceipt, STORE_SECRETS } from './readStoreReceipt';

initializeApp();

export const { checkEntitlement, deleteCloudData, deleteAccount } = createCallables(
  readStoreReceipt,
  STORE_SECRETS,
);
