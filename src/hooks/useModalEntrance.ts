import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const ENTRANCE_DURATION_MS = 300;

/**
 * Slides a modal's content up by `distance` when it is presented. While `isEntering`, the modal
 * must ignore touches: they are the second tap of a double tap on the control that opened it.
 */
export function useModalEntrance(isPresented: boolean, distance: number) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(distance));
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    if (!isPresented) {
      return undefined;
    }
    offset.setValue(distance);
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start(() => setIsEntering(false));
    return () => {
      animation.stop();
      setIsEntering(true);
    };
  }, [isPresented, distance, offset]);

  return {isEntering, slideStyle: {top: isMotionReduced ? 0 : offset}};
}
