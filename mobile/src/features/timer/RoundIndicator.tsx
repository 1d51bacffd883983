import { getRoundInCycle } from '@tsumoru/domain/timer';
import type { TimerRun } from '@tsumoru/schema';
import { applyOpacity, radii } from '@tsumoru/theme';
import { StyleSheet, View } from 'react-native';
import { Row, useColors } from '../../ui';

export function RoundIndicator({ run, color }: { run: TimerRun; color: string }) {
  const colors = useColors();
  const currentIndex = getRoundInCycle(run) - 1;

  function getColor(index: number): string {
    if (index > currentIndex) return colors.well;
    const isFinished = index < currentIndex || run.phase === 'break';
    return isFinished ? color : applyOpacity(color, 0.45);
  }

  return (
    <Row aria-hidden justify="centered" gap="xs" style={styles.row}>
      {Array.from({ length: run.settings.roundsBeforeLong }, (_, index) => (
        <View key={index} style={[styles.round, { backgroundColor: getColor(index) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  round: { flex: 1, maxWidth: 44, height: 8, borderRadius: radii.pill },
});
