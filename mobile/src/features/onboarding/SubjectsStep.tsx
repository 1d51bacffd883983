import type { Profile } from '@tsumoru/schema';
import { isSameName } from '@tsumoru/domain/subjects';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import * as z from 'zod';
import { SubjectDot } from '../../components/SubjectDot';
import { createSubjectNameField, getNextSubjectColor } from '../../components/subjectInput';
import { FormTextField } from '../../forms/FormTextField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import { createId } from '../../store/createId';
import { Button, Chip, ChipGroup, Field, Icon, ListCard, ListRow, SectionHeader } from '../../ui';
import { OnboardingStep } from './OnboardingStep';
import { listSubjectPresets, type SubjectChoice } from './subjectPresets';

interface SubjectsStepProps {
  stage: Profile['stage'];
  chosen: SubjectChoice[];
  onChange: (chosen: SubjectChoice[]) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function SubjectsStep({ stage, chosen, onChange, onBack, onContinue }: SubjectsStepProps) {
  const { t } = useTranslation();
  const [renamingKey, setRenamingKey] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const renaming = chosen.find(({ key }) => key === renamingKey);
  const { form, submitForm } = useSchemaForm(
    () =>
      z.object({ name: createSubjectNameField(chosen.filter((subject) => subject !== renaming)) }),
    { name: '' },
  );

  const findChosen = (preset: SubjectChoice) =>
    chosen.find(({ key, name }) => key === preset.key || isSameName(name, preset.name));

  function togglePreset(preset: SubjectChoice) {
    const match = findChosen(preset);
    onChange(match ? chosen.filter((subject) => subject !== match) : [...chosen, preset]);
  }

  function applyName({ name }: { name: string }) {
    onChange(
      renaming
        ? chosen.map((subject) => (subject === renaming ? { ...subject, name } : subject))
        : [...chosen, { key: createId(), name, color: getNextSubjectColor(chosen) }],
    );
    setRenamingKey(undefined);
    form.reset({ name: '' });
  }

  function startRenaming({ key, name }: SubjectChoice) {
    setRenamingKey(key);
    form.reset({ name });
  }

  function handleContinue() {
    const hasTypedName = form.getValues('name').trim() !== '';
    if (hasTypedName) {
      submitForm((values) => {
        applyName(values);
        onContinue();
      });
    } else if (chosen.length > 0) onContinue();
    else setHasSubmitted(true);
  }

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('onboarding.subjectsTitle')}
      message={t('onboarding.subjectsMessage')}
      onBack={onBack}
      footer={
        <>
          {hasSubmitted && chosen.length === 0 && <Field error={t('onboarding.subjectRequired')} />}
          <Button label={t('common.continue')} onPress={handleContinue} />
        </>
      }
    >
      <ChipGroup role="group" label={t('subjects.title')}>
        {listSubjectPresets(stage).map((preset) => (
          <Chip
            key={preset.key}
            role="checkbox"
            label={findChosen(preset)?.name ?? preset.name}
            color={preset.color}
            isSelected={findChosen(preset) !== undefined}
            onPress={() => togglePreset(preset)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={form.control}
        name="name"
        label={
          renaming ? t('onboarding.rename', { name: renaming.name }) : t('onboarding.ownSubject')
        }
        autoFocus={renaming !== undefined}
        onSubmitEditing={() => submitForm(applyName)}
        trailing={
          <Button
            kind="tinted"
            icon={Check}
            label={t(renaming ? 'common.done' : 'common.add')}
            onPress={() => submitForm(applyName)}
          />
        }
      />
      {chosen.length > 0 && (
        <>
          <SectionHeader title={t('onboarding.chosenSubjects')} />
          <ListCard>
            {chosen.map((subject) => (
              <ListRow
                key={subject.key}
                aria-label={t('onboarding.rename', { name: subject.name })}
                title={subject.name}
                leading={<SubjectDot color={subject.color} />}
                trailing={<Icon icon={Pencil} size={18} tone="muted" />}
                onPress={() => startRenaming(subject)}
              />
            ))}
          </ListCard>
        </>
      )}
    </OnboardingStep>
  );
}
