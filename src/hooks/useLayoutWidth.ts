import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** `width` is 0 until the view that receives `onLayout` has been measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return {width, onLayout};
}
