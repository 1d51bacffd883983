import { DAY_MS } from '@tsumoru/domain/days';
import { createStandInReceipt } from '../../../../dev/standIns/receipts';
import { createTestStore } from '../../../../test/unit/store';
import { CloudError } from '../../services/cloud';
import { checkEntitlement, redeemReceipt } from './plus';

const receipt = createStandInReceipt('plusLifetime');
const server = { checkEntitlement: async (sent) => ({ plan: sent ? 'plusLifetime' : 'free' }) };
const unreachableServer = { checkEntitlement: () => Promise.reject(new CloudError('unreachable')) };

let store, clock;

beforeEach(async () => {
  ({ store, clock } = await createTestStore(
    {},
    { backup: { userId: 'user', pendingDeletions: [] } },
  ));
});

test('a receipt alone grants nothing', async () => {
  await redeemReceipt(store, unreachableServer, receipt);
  expect(store.getState().plusStatus).toBe('free');
});

test('an unverified receipt is redeemed by the next check', async () => {
  await redeemReceipt(store, unreachableServer, receipt);
  await checkEntitlement(store, server);
  expect(store.getState().plusStatus).toBe('active');
});

test('a failed check keeps the cached entitlement', async () => {
  await redeemReceipt(store, server, receipt);
  await expect(checkEntitlement(store, unreachableServer)).rejects.toThrow('unreachable');
  expect(store.getState().plusStatus).toBe('active');
});

test('Plus recovers at the first check after the cache has expired', async () => {
  await redeemReceipt(store, server, receipt);
  clock.advanceBy(8 * DAY_MS);
  await checkEntitlement(store, server);
  expect(store.getState().plusStatus).toBe('active');
});

test('a slow answer from before a purchase does not revoke it', async () => {
  let answerFirstCheck;
  const slowServer = { checkEntitlement: jest.fn(server.checkEntitlement) };
  slowServer.checkEntitlement.mockReturnValueOnce(
    new Promise((resolve) => (answerFirstCheck = resolve)),
  );
  const firstCheck = checkEntitlement(store, slowServer);
  await redeemReceipt(store, slowServer, receipt);
  answerFirstCheck({ plan: 'free' });
  await firstCheck;
  expect(store.getState().plusStatus).toBe('active');
});

test('a lapse is reported until it is acknowledged', async () => {
  const lapsedServer = { checkEntitlement: async () => ({ plan: 'free' }) };
  await redeemReceipt(store, server, receipt);
  await checkEntitlement(store, lapsedServer);
  await checkEntitlement(store, lapsedServer);
  expect(store.getState().plus.isLapseUnacknowledged).toBe(true);
});
