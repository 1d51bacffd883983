import { radii, spacing } from '@tsumoru/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column } from './layout';
import { MotionView, useMotionStyle } from './motion';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'onPress'> {
  /** Without it the row is not a control. */
  onPress?: () => void;
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
}

const CHEVRON = <Icon icon={ChevronRight} size={18} tone="muted" />;

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing = CHEVRON,
  isDestructive,
  isBusy,
  onPress,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'error' : 'brand'} /> : leading}
      <Column fill>
        <Text variant="bodyMedium" tone={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.brand} /> : trailing}
    </>
  );

  if (!onPress)
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable disabled={isBusy} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

export function SwitchRow({ isOn, ...props }: Omit<ListRowProps, 'trailing'> & { isOn: boolean }) {
  const styles = useStyles();
  const thumbMotion = useMotionStyle('press');
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <MotionView style={[styles.thumb, isOn && styles.activeThumb, thumbMotion]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      trailing={indicator}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.muted },
  activeTrack: { backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    transform: [{ translateX: 0 }],
  },
  activeThumb: { transform: [{ translateX: 20 }] },
}));
