import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Column, EmptyState, Screen } from '../../ui';

export function RecoveryScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <Column fill style={styles.centered}>
        <EmptyState {...props} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
