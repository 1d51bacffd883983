import { getNextPage } from '@tsumoru/domain/textbooks';
import { getRoundInCycle } from '@tsumoru/domain/timer';
import type { TimerRun } from '@tsumoru/schema';
import { palettes, spacing } from '@tsumoru/theme';
import { StatusBar, StyleSheet } from 'react-native';
import { useActivityDisplay } from '../../components/ActivityRow';
import { SubjectDot } from '../../components/SubjectDot';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Column, Row, Screen, ScreenHeader, Text, ThemeContext, useIsShortScreen } from '../../ui';
import { RoundIndicator } from './RoundIndicator';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerTotals } from './TimerTotals';

/** Always dark, so a phone lying on the desk does not glare. */
export function RunningTimer({ run, onStopped }: { run: TimerRun; onStopped: () => void }) {
  const { t } = useTranslation();
  const { subject, textbook, title, subtitle } = useActivityDisplay(run.activity);
  const nextPage = textbook && getNextPage(textbook);
  const details = joinDetails(
    subtitle,
    textbook && nextPage !== undefined && t(`units.${textbook.unit}.next`, { page: nextPage }),
  );
  const lineCount = useIsShortScreen() ? 1 : 2;
  const isPomodoro = run.mode === 'pomodoro';
  const heading = isPomodoro
    ? t('timer.round', { round: getRoundInCycle(run), total: run.settings.roundsBeforeLong })
    : t('timer.mode.stopwatch');

  return (
    <ThemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen
        header={<ScreenHeader title={heading} exit="minimize" />}
        footer={<TimerControls run={run} onStopped={onStopped} />}
      >
        <Column fill align="center" gap="md" style={styles.content}>
          <Column align="center" gap="xs">
            <Row>
              <SubjectDot color={subject.color} />
              <Text variant={title === subject.name ? 'title' : 'bodyBold'}>{subject.name}</Text>
            </Row>
            {title !== subject.name && (
              <Text variant="title" align="center" numberOfLines={lineCount}>
                {title}
              </Text>
            )}
            {details !== '' && (
              <Text variant="caption" tone="muted" align="center" numberOfLines={lineCount}>
                {details}
              </Text>
            )}
          </Column>
          <TimerDial
            run={run}
            color={run.phase === 'break' ? palettes.dark.brand : subject.color}
          />
          {isPomodoro && <RoundIndicator run={run} color={subject.color} />}
        </Column>
        <TimerTotals />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flexBasis: 'auto', justifyContent: 'space-evenly', paddingBottom: spacing.xs },
});
