import { useEffect, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 220;
const RISE_DISTANCE = 10;

interface FadeInProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and raises its children once. `withTiming` follows the system's reduced-motion setting. */
export function FadeIn({ style, children }: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS })),
    [progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE_DISTANCE * (1 - progress.get()) }],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
