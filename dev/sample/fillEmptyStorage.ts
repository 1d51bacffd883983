import { applyChange } from '@tsumoru/domain/applyChange';
import { isOnboarded } from '@tsumoru/domain/data';
import { getLocalDay } from '@tsumoru/domain/days';
import type { Services } from '../../mobile/src/services/types';
import { createAppStore } from '../../mobile/src/store/createAppStore';
import { applyWrites, diffData } from '../../mobile/src/store/persistence/transaction';
import { createSampleRecords, type SampleOptions } from './createSampleRecords';

/** Does nothing if a student has already completed onboarding. */
export async function fillEmptyStorage(
  { storage, clock }: Services,
  options: SampleOptions,
): Promise<void> {
  const store = createAppStore(storage, clock);
  await store.load();
  const state = store.getState();
  if (state.loadStatus !== 'ready' || isOnboarded(state)) return;
  const save = createSampleRecords(options, getLocalDay(clock.now()));
  await applyWrites(storage, diffData(state, applyChange(state, { save }, clock.now())));
}
