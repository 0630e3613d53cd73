import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's size, which is zero until it is measured, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState({width: 0, height: 0});
  const handleLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }, []);
  return [size, handleLayout] as const;
}
