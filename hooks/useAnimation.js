import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/**
 * Returns an Animated.Value that `createAnimation(value)` drives from 0 when the component mounts.
 * With Reduce Motion it goes straight to 1. `createAnimation` must keep its identity.
 */
export function useAnimation(createAnimation) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = createAnimation(progress);
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) progress.setValue(1);
      else if (isMounted) animation.start();
    });
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [createAnimation, progress]);

  return progress;
}

const createEntrance = (progress) =>
  Animated.spring(progress, { toValue: 1, speed: 18, bounciness: 4, useNativeDriver: true });

/** Returns a style that brings the transform `name` from `startValue` to `endValue` on mount. */
export function useEntranceStyle(name, startValue, endValue) {
  const progress = useAnimation(createEntrance);
  const value = progress.interpolate({ inputRange: [0, 1], outputRange: [startValue, endValue] });
  return { transform: [{ [name]: value }] };
}
