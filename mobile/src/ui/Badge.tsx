import { radii, spacing } from '@tsumoru/theme';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

export type StatusTone = 'brand' | 'success' | 'warning' | 'error' | 'muted';

export function useTintColor(tone: StatusTone): string {
  const colors = useColors();
  return tone === 'muted' ? colors.well : colors[`${tone}Tint`];
}

interface BadgeProps {
  label: string;
  tone: StatusTone;
  icon?: IconComponent;
  testID?: string;
}

export function Badge({ label, tone, icon, testID }: BadgeProps) {
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: useTintColor(tone) }]}>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
