import { getProfile } from '@tsumoru/domain/data';
import { countDaysBetween } from '@tsumoru/domain/days';
import { spacing } from '@tsumoru/theme';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatShortDay, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { updateProfile } from '../../store/actions/settings';
import { useAppState, useAppStore, useToday } from '../../store/StoreContext';
import { CardButton, Icon, Text } from '../../ui';

const NO_BREAK_SPACE = '\u00A0';

function DaysLeft({ count }: { count: number }) {
  const { t, i18n } = useTranslation();
  if (count <= 0) {
    return (
      <Text variant="bodyBold" tone="brand">
        {t(count === 0 ? 'common.today' : 'home.setNextExam')}
      </Text>
    );
  }
  return (
    <Text variant="figureUnit" tone="muted">
      <Trans
        i18n={i18n}
        i18nKey="home.daysLeft"
        count={count}
        components={{ figure: <Text variant="figure" /> }}
      />
    </Text>
  );
}

export function ExamCountdown() {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const store = useAppStore();
  const today = useToday();
  const { examDate, stage } = useAppState(getProfile);
  const [isPicking, setIsPicking] = useState(false);
  if (!examDate) return null;

  function handleConfirm(newExamDate: string) {
    setIsPicking(false);
    updateProfile(store, { examDate: newExamDate });
  }

  return (
    <>
      <CardButton testID="exam-countdown" onPress={() => setIsPicking(true)} style={styles.card}>
        <Icon icon={GraduationCap} size={22} tone="brand" />
        <Text variant="bodyMedium" fill>
          {joinDetails(
            t(stage === 'examPrep' ? 'home.entranceExam' : 'home.exam'),
            formatShortDay(examDate, today).replaceAll(' ', NO_BREAK_SPACE),
          )}
        </Text>
        <DaysLeft count={countDaysBetween(today, examDate)} />
      </CardButton>
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t('settings.examDate')}
          value={examDate < today ? today : examDate}
          minimum={today}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
