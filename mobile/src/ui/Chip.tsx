import { applyOpacity, MIN_TOUCH_SIZE, radii, spacing } from '@tsumoru/theme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** Shown as a dot, and used for the selected state in place of the brand colour. */
  color?: string;
  icon?: IconComponent;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
}

export function Chip({
  label,
  role = 'radio',
  isSelected = false,
  color,
  icon,
  fill,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const colors = useColors();
  const accent = color ?? colors.brand;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isSelected && { borderColor: accent, backgroundColor: applyOpacity(accent, 0.12) },
        fill && styles.fill,
      ]}
      {...props}
    >
      {color !== undefined && <View style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon icon={icon} size={16} tone="brand" />}
      <Text variant="bodyMedium" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps) {
  return (
    <Row role={role} aria-label={label} wrap>
      {children}
    </Row>
  );
}

/** One scrolling line of chips that extends across the parent's gutters. */
export function ChipScroller({ label, role = 'radiogroup', children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 280,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderWidth: 2, paddingHorizontal: 12 },
  fill: { flex: 1, paddingHorizontal: 0 },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
