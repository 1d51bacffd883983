import type { Profile } from '@tsumoru/schema';
import { useState } from 'react';
import { completeOnboarding } from '../../store/actions/settings';
import { useAppStore } from '../../store/StoreContext';
import { NotificationsStep } from './NotificationsStep';
import { StageStep } from './StageStep';
import type { SubjectChoice } from './subjectPresets';
import { SubjectsStep } from './SubjectsStep';

export function OnboardingScreen() {
  const store = useAppStore();
  const [step, setStep] = useState<'stage' | 'subjects' | 'notifications'>('stage');
  const [stage, setStage] = useState<Profile['stage']>();
  const [examDate, setExamDate] = useState('');
  const [subjects, setSubjects] = useState<SubjectChoice[]>([]);

  if (step === 'stage' || !stage) {
    return (
      <StageStep
        stage={stage}
        onChangeStage={setStage}
        examDate={examDate}
        onChangeExamDate={setExamDate}
        onContinue={() => setStep('subjects')}
      />
    );
  }
  if (step === 'subjects') {
    return (
      <SubjectsStep
        stage={stage}
        chosen={subjects}
        onChange={setSubjects}
        onBack={() => setStep('stage')}
        onContinue={() => setStep('notifications')}
      />
    );
  }
  return (
    <NotificationsStep
      onBack={() => setStep('subjects')}
      onFinish={(reminderOn) =>
        completeOnboarding(store, { stage, examDate: examDate || undefined, reminderOn }, subjects)
      }
    />
  );
}
