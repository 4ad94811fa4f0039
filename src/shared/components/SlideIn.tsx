import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SLIDE_DURATION_MS } from '../constants/theme';

interface SlideInProps extends ViewProps {
  /** The vertical offset at which the view starts. Negative slides down from above. */
  startOffset: number;
}

/** Slides into position when it mounts. */
export function SlideIn({ startOffset, style, ...rest }: SlideInProps) {
  const offset = useSharedValue(startOffset);
  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, slideStyle]} {...rest} />;
}
