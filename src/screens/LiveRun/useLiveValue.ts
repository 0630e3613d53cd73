import {createContext, useContext} from 'react';
import {shallowEqual} from 'react-redux';
import type {ActiveRun} from '../../core/recording/recording.slice';
import {useAppSelector} from '../../hooks/useCore';

/** False for a page that is swiped away. Its values are frozen until it returns. */
export const IsOnScreenContext = createContext(true);

/**
 * Selects from the active run, which is replaced on every packet. Select formatted text, so that a
 * component renders only when what it shows has changed. Undefined once the run has ended.
 */
export function useLiveValue<Value>(selectValue: (run: ActiveRun) => Value): Value | undefined {
  const isOnScreen = useContext(IsOnScreenContext);
  return useAppSelector(
    ({recording}) => (recording.activeRun ? selectValue(recording.activeRun) : undefined),
    (previous, next) => !isOnScreen || shallowEqual(previous, next),
  );
}
