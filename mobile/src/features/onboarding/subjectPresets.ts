import type { Profile } from '@tsumoru/schema';
import { subjectColors } from '@tsumoru/theme';
import { i18n } from '../../i18n';
import type { SubjectInput } from '../../store/actions/subjects';

const CORE_PRESETS = ['japanese', 'math', 'english', 'science', 'socialStudies'] as const;

const STAGE_PRESETS = {
  middle: ['music', 'art', 'physicalEducation', 'technology'],
  high: ['physics', 'chemistry', 'biology', 'history', 'informatics'],
  examPrep: ['physics', 'chemistry', 'biology', 'history', 'essay'],
} as const;

export interface SubjectChoice extends SubjectInput {
  key: string;
}

/** Each preset takes the palette colour at its own index. */
export function listSubjectPresets(stage: Profile['stage']): SubjectChoice[] {
  const palette = Object.values(subjectColors);
  return [...CORE_PRESETS, ...STAGE_PRESETS[stage]].map((key, index) => ({
    key,
    name: i18n.t(`subjects.preset.${key}`),
    color: palette[index] ?? subjectColors.slate,
  }));
}
