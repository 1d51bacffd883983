import { getProfile } from '@tsumoru/domain/data';
import type { Preferences, Profile } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createSubjects, type SubjectInput } from './subjects';

export function updateProfile(store: AppStore, fields: Partial<Profile>): void {
  store.commit({ save: { profile: [{ ...getProfile(store.getState()), ...fields }] } });
}

export function updatePreferences(store: AppStore, fields: Partial<Preferences>): void {
  store.commit({ documents: { preferences: { ...store.getState().preferences, ...fields } } });
}

export function completeOnboarding(
  store: AppStore,
  fields: Pick<Profile, 'stage' | 'examDate' | 'reminderOn'>,
  subjects: SubjectInput[],
): void {
  store.commit({
    save: {
      profile: [{ ...getProfile(store.getState()), ...fields }],
      subjects: createSubjects(store, subjects),
    },
  });
}
