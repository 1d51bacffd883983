import { applyChange } from '@tsumoru/domain/applyChange';
import { isOnboarded } from '@tsumoru/domain/data';
import { getLocalDay } from '@tsumoru/domain/days';
import type { Services } from '../../mobile/src/services/types';
import { loadData } from '../../mobile/src/store/persistence/loadData';
import { applyWrites, diffData } from '../../mobile/src/store/persistence/transaction';
import { createSampleRecords, type SampleOptions } from './createSampleRecords';

/** Does nothing if a student has already completed onboarding. */
export async function fillEmptyStorage(
  { storage, clock }: Services,
  options: SampleOptions,
): Promise<void> {
  const loaded = await loadData(storage);
  if (loaded.status !== 'ready' || isOnboarded(loaded.data)) return;
  const save = createSampleRecords(options, getLocalDay(clock.now()));
  await applyWrites(
    storage,
    diffData(loaded.data, applyChange(loaded.data, { save }, clock.now())),
  );
}
