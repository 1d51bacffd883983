import { radii, spacing } from '@tsumoru/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/TranslationProvider';
import {
  Column,
  createThemedStyles,
  IconButton,
  KeyboardScreen,
  Row,
  Text,
  useBackHandler,
  useIsShortScreen,
} from '../../ui';

const STEP_NUMBERS = [1, 2, 3];

function BackButton({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  useBackHandler(onBack);
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />;
}

interface OnboardingStepProps {
  stepNumber: number;
  illustration?: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  illustration,
  title,
  message,
  footer,
  onBack,
  children,
}: OnboardingStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const header = (
    <Row gap="md" style={styles.header}>
      {onBack && <BackButton onBack={onBack} />}
      <Row
        fill
        accessible
        role="img"
        aria-label={t('onboarding.step', { step: stepNumber, total: STEP_NUMBERS.length })}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
        ))}
      </Row>
    </Row>
  );

  return (
    <KeyboardScreen header={header} footer={footer}>
      {!isShortScreen && illustration}
      <Column gap="sm" style={styles.introduction}>
        <Text role="heading" variant={isShortScreen ? 'title' : 'display'}>
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </Column>
      {children}
    </KeyboardScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { height: 64, paddingHorizontal: spacing.lg },
  step: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.line },
  reachedStep: { backgroundColor: colors.brand },
  introduction: { marginBottom: spacing.sm },
}));
