import { findRow } from '@tsumoru/domain/table';
import type { TimerSetup } from '@tsumoru/domain/timer';
import * as z from 'zod';
import { activityFieldSchemas } from '../../components/activityFields';
import { timerSettingsFormSchema } from '../../components/TimerSettingsFields';
import { optionalSelectionField } from '../../forms/fieldSchemas';
import type { AppState } from '../../store/state';

export function createTimerSetupSchema(state: AppState) {
  return z
    .object({
      ...activityFieldSchemas,
      ...timerSettingsFormSchema.shape,
      planItemId: optionalSelectionField,
    })
    .transform(({ subjectId, content, textbookId, planItemId, ...settings }): TimerSetup => {
      const isLinked = findRow(state.plans, planItemId)?.subjectId === subjectId;
      return {
        mode: state.preferences.timerMode,
        settings,
        activity: { subjectId, content, textbookId, planItemId: isLinked ? planItemId : undefined },
      };
    });
}
