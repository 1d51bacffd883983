import { initializeApp } from 'firebase-admin/app';
import { createCallables } from '../../backend/src/createCallables';
import { readStandInReceipt } from './readStandInReceipt';

initializeApp();

export const { checkEntitlement, deleteCloudData, deleteAccount } =
  createCallables(readStandInReceipt);
