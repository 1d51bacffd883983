import { spacing } from '@tsumoru/theme';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** For use inside a card. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, action, isCompact }: EmptyStateProps) {
  const isSmall = useIsShortScreen() || isCompact;
  return (
    <Column align="center" gap="sm" style={isSmall ? styles.compact : styles.regular}>
      <IconTile icon={icon} size={isSmall ? 48 : 64} />
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" tone="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button kind={isCompact ? 'tinted' : 'primary'} style={styles.action} {...action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: spacing.xxl },
  compact: { paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 280 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
