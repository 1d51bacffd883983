import { MIN_TOUCH_SIZE, radii, type Colors } from '@tsumoru/theme';
import { Icon, type IconComponent } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_TONES = {
  outlined: 'text',
  primary: 'onBrand',
  plain: 'muted',
} satisfies Record<string, keyof Colors>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  label: string;
  kind?: keyof typeof ICON_TONES;
}

export function IconButton({ icon, label, kind = 'outlined', style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.base, styles[kind], style]} {...props}>
      <Icon icon={icon} tone={ICON_TONES[kind]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  primary: { backgroundColor: colors.brand },
  plain: {},
}));
