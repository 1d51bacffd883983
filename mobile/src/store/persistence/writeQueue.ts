import type { KeyValueStorage } from '../../services/types';
import { writeAtomically, type KeyWrite } from './transaction';

interface WriteQueue {
  enqueue(transaction: KeyWrite[]): void;
  /** Retries after a failure. Resolves to whether every queued transaction is now stored. */
  flush(): Promise<boolean>;
}

/** Writes transactions one at a time, in order. A failed one stays at the head of the queue. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onSettled: (isStored: boolean) => void,
): WriteQueue {
  const transactions: KeyWrite[][] = [];
  let lastFlush = Promise.resolve(true);

  async function drainQueue(): Promise<boolean> {
    try {
      for (let head = transactions[0]; head; head = transactions[0]) {
        await writeAtomically(storage, head);
        transactions.shift();
      }
      return true;
    } catch {
      return false;
    }
  }

  function flush(): Promise<boolean> {
    lastFlush = lastFlush.then(drainQueue);
    void lastFlush.then(onSettled);
    return lastFlush;
  }

  return {
    flush,
    enqueue(transaction) {
      if (transaction.length === 0) return;
      transactions.push(transaction);
      void flush();
    },
  };
}
