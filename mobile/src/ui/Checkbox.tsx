import { MIN_TOUCH_SIZE } from '@tsumoru/theme';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckboxProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  label: string;
  isChecked: boolean;
}

export function Checkbox({ label, isChecked, onPress, style }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={16} tone="onBrand" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checkedBox: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
