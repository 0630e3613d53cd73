import {shallowEqual} from 'react-redux';
import type {ActiveRun} from '../../core/recording/recording.slice';
import {useAppSelector} from '../../hooks/useCore';

/**
 * Selects from the active run, which is replaced on every packet. Select formatted text, so that a
 * component renders only when what it shows has changed. Undefined once the run has ended.
 */
export function useLiveValue<Value>(selectValue: (run: ActiveRun) => Value): Value | undefined {
  return useAppSelector(
    ({recording}) => (recording.activeRun ? selectValue(recording.activeRun) : undefined),
    shallowEqual,
  );
}
