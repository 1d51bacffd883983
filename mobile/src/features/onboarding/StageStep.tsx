import { useNavigation } from '@react-navigation/native';
import { STAGES, type Profile } from '@tsumoru/schema';
import Backpack from 'lucide-react-native/icons/backpack';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import School from 'lucide-react-native/icons/school';
import { useState } from 'react';
import { BackupNotice } from '../../components/BackupNotice';
import { DateTimeField } from '../../components/DateTimeField';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { useAppState, useToday } from '../../store/StoreContext';
import { Button, Column, Field, Logo, RadioCard, SectionHeader } from '../../ui';
import { OnboardingStep } from './OnboardingStep';

const STAGE_ICONS = { middle: Backpack, high: School, examPrep: GraduationCap };

interface StageStepProps {
  stage: Profile['stage'] | undefined;
  onChangeStage: (stage: Profile['stage']) => void;
  examDate: string;
  onChangeExamDate: (examDate: string) => void;
  onContinue: () => void;
}

export function StageStep({
  stage,
  onChangeStage,
  examDate,
  onChangeExamDate,
  onContinue,
}: StageStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cloud } = useServices();
  const today = useToday();
  const isSignedIn = useAppState((state) => state.backup.userId !== undefined);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return (
    <OnboardingStep
      stepNumber={1}
      illustration={<Logo size={72} isAnimated />}
      title={t('onboarding.welcomeTitle')}
      message={t('onboarding.welcomeMessage')}
      footer={
        <Column gap="xs">
          {hasSubmitted && !stage && <Field error={t('onboarding.stageRequired')} />}
          <Button
            label={t('common.continue')}
            onPress={stage ? onContinue : () => setHasSubmitted(true)}
          />
          {cloud && !isSignedIn && (
            <Button
              kind="link"
              label={t('onboarding.restore')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </Column>
      }
    >
      <BackupNotice />
      <SectionHeader title={t('onboarding.stageQuestion')} />
      <Column role="radiogroup" aria-label={t('onboarding.stageQuestion')} gap="sm">
        {STAGES.map((value) => (
          <RadioCard
            key={value}
            icon={STAGE_ICONS[value]}
            title={t(`stages.${value}.name`)}
            description={t(`stages.${value}.description`)}
            isSelected={value === stage}
            onPress={() => onChangeStage(value)}
          />
        ))}
      </Column>
      <DateTimeField
        mode="date"
        label={t('onboarding.examDate')}
        value={examDate}
        minimum={today}
        onChange={onChangeExamDate}
        isClearable
      />
    </OnboardingStep>
  );
}
