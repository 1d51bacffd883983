import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';
import { useServices } from '../services/ServicesContext';
import { useMotionStyle } from './motion';

interface StyledPressableProps extends Omit<PressableProps, 'style'> {
  /** Separate from `style`, which Reanimated flattens and copies on every render. */
  staticStyle: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

function StyledPressable({ staticStyle, style, ...props }: StyledPressableProps) {
  return <Pressable style={[staticStyle, style]} {...props} />;
}

const AnimatedPressable = createCSSAnimatedComponent(StyledPressable);

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 16;

let previousPress = { x: NaN, y: NaN, time: 0 };

/** Records a press on any control, and returns whether it is the second half of a double tap. */
function recordPress({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { x, y, time } = previousPress;
  previousPress = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: timeStamp };
  const distance = Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y);
  return timeStamp - time < DOUBLE_TAP_MS && distance < DOUBLE_TAP_DISTANCE;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For a control that appears where the previous screen's Save or Start button was. */
  ignoresSecondTap?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press animation, haptic and disabled state. */
export function Touchable({
  onPress,
  ignoresSecondTap,
  style,
  disabled,
  ...props
}: TouchableProps) {
  const { playHaptic } = useServices();
  const pressMotion = useMotionStyle('press');
  // The transition is attached at the first press, because registering it slows down mounting.
  const [pressState, setPressState] = useState<'pressed' | 'released'>();

  function handlePress(event: GestureResponderEvent) {
    const isSecondTap = recordPress(event);
    if (isSecondTap && ignoresSecondTap) return;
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
      staticStyle={[style, disabled && styles.disabled]}
      style={pressState && [styles[pressState], pressMotion]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  released: { transform: [{ scale: 1 }] },
  disabled: { opacity: 0.4 },
});
