import {useEffect} from 'react';
import {useCore} from './useCore';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake() {
  const {keepAwake} = useCore().services;
  useEffect(() => {
    keepAwake.setScreenAwake(true);
    return () => keepAwake.setScreenAwake(false);
  }, [keepAwake]);
}
