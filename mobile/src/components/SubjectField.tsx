import { useNavigation } from '@react-navigation/native';
import { listSubjects } from '@tsumoru/domain/subjects';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '../i18n/TranslationProvider';
import { useAppState } from '../store/StoreContext';
import { Chip, ChipGroup, Field } from '../ui';
import { SubjectChips } from './SubjectChips';

interface SubjectFieldProps {
  allLabel?: string;
  onChange?: (subjectId: string) => void;
}

/** Edits `subjectId` of the surrounding form. */
export function SubjectField({ allLabel, onChange }: SubjectFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController<{ subjectId: string }>({ name: 'subjectId' });
  const [initialId] = useState(field.value);
  // An existing record keeps its archived subject selectable.
  const subjects = useAppState(listSubjects).filter(
    ({ id, archived }) => !archived || id === initialId,
  );

  function handleSelect(subjectId: string) {
    if (subjectId === field.value) return;
    field.onChange(subjectId);
    onChange?.(subjectId);
  }

  return (
    <Field label={t('activity.subject')} error={fieldState.error?.message}>
      <ChipGroup label={t('activity.subject')}>
        <SubjectChips
          subjects={subjects}
          selectedId={field.value}
          onSelect={handleSelect}
          allLabel={allLabel}
        />
        {subjects.length === 0 && (
          <Chip
            role="button"
            icon={Plus}
            label={t('subjects.add')}
            onPress={() => navigation.navigate('SubjectForm')}
          />
        )}
      </ChipGroup>
    </Field>
  );
}
