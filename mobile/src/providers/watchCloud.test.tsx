import { listRows } from '@tsumoru/domain/table';
import { createMemoryCloud, createSignedInPhone } from '../../../test/unit/memoryCloud';
import { buildLog } from '../../../test/unit/records';
import { CORRUPT_SHARD_TEXTS, launchStore } from '../../../test/unit/store';
import { syncWithCloud } from '../store/backup/syncWithCloud';
import { preloadPartitions } from './preloadPartitions';
import { watchCloud } from './watchCloud';

jest.useFakeTimers();

test.each(Object.entries(CORRUPT_SHARD_TEXTS))(
  'a corrupt month %s is restored from the cloud',
  async (_description, corruptText) => {
    const backup = createMemoryCloud();
    const log = buildLog({ date: '2026-11-07' });
    const phone = await createSignedInPhone({ logs: [log] });
    await syncWithCloud(phone.store, backup, 'full');
    // The second sync moves the download cursor past the uploaded log.
    await syncWithCloud(phone.store, backup, 'full');
    await phone.store.flush();
    phone.storage.values.set('tsumoru:logs:2026-11:0', corruptText);

    const store = await launchStore(phone.storage);
    const network = { isOnline: async () => true, subscribe: () => () => {} };
    const account = { fetchAccount: async () => ({ userId: 'user' }) };
    const checkEntitlement = async () => ({ plan: 'plusLifetime' });
    preloadPartitions(store);
    watchCloud(store, { network }, { account, backup, checkEntitlement });
    await jest.runAllTimersAsync();

    expect(listRows(store.getState().logs)).toMatchObject([{ id: log.id }]);
  },
);
