import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useServices } from '../services/ServicesContext';
import { useMotionStyle } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press animation, haptic and disabled state. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps) {
  const { playHaptic } = useServices();
  const pressMotion = useMotionStyle('press');
  // The transition is attached at the first press, because registering it slows down mounting.
  const [pressState, setPressState] = useState<'pressed' | 'released'>();

  function handlePress() {
    playHaptic('press');
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => setPressState('pressed')}
      onPressOut={() => setPressState('released')}
      style={[style, disabled && styles.disabled, pressState && [styles[pressState], pressMotion]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  released: { transform: [{ scale: 1 }] },
  disabled: { opacity: 0.4 },
});
