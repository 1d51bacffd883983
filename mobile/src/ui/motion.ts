import { View } from 'react-native';
import {
  createCSSAnimatedComponent,
  cubicBezier,
  useReducedMotion,
  type CSSStyle,
} from 'react-native-reanimated';

const SPRING_EASING = cubicBezier(0.34, 1.56, 0.64, 1);

const MOTION_STYLES = {
  press: {
    transitionProperty: 'transform',
    transitionDuration: 180,
    transitionTimingFunction: SPRING_EASING,
  },
  grow: {
    transitionProperty: 'width',
    transitionDuration: 500,
    transitionTimingFunction: 'ease-out',
  },
  rise: {
    animationName: { from: { transform: [{ translateY: 16 }] } },
    animationDuration: 260,
    animationTimingFunction: SPRING_EASING,
  },
  drop: {
    animationName: { from: { opacity: 0, transform: [{ translateY: -24 }] } },
    animationDuration: 420,
    animationFillMode: 'backwards',
    animationTimingFunction: SPRING_EASING,
  },
} satisfies Record<string, CSSStyle>;

/** Returns `undefined` when the system's reduce-motion setting is on. */
export function useMotionStyle<Name extends keyof typeof MOTION_STYLES>(name: Name) {
  return useReducedMotion() ? undefined : MOTION_STYLES[name];
}

/** Accepts the styles of `useMotionStyle`, and is cheaper to mount than `Animated.View`. */
export const MotionView = createCSSAnimatedComponent(View);
