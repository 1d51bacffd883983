import { MIN_TOUCH_SIZE, radii, spacing, type Colors } from '@tsumoru/theme';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  primary: 'onBrand',
  tinted: 'brand',
  neutral: 'text',
  destructive: 'error',
  link: 'brand',
} satisfies Record<string, keyof Colors>;

const LABEL_VARIANTS = { small: 'label', medium: 'bodyBold', large: 'figure' } as const;

export type ButtonKind = keyof typeof LABEL_TONES;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconComponent;
  isIconFilled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  size = kind === 'link' ? 'small' : 'medium',
  icon,
  isIconFilled,
  isBusy,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.base, styles[size], styles[kind], fill && styles.fill, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={size === 'small' ? 16 : 18} tone={tone} isFilled={isIconFilled} />
      )}
      <Text variant={LABEL_VARIANTS[size]} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  fill: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  medium: { minHeight: 50 },
  large: { minHeight: 60, borderRadius: radii.pill },
  primary: { backgroundColor: colors.brand },
  tinted: { backgroundColor: colors.brandTint },
  neutral: { backgroundColor: colors.well },
  destructive: { backgroundColor: colors.errorTint },
  link: { paddingHorizontal: spacing.xxs },
}));
