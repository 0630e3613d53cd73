import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {requestPermission} from '../../core/runStatus/permissions.thunks';
import {useAppSelector, useCore} from '../../hooks/useCore';

export type GpsSearch = ReturnType<typeof useGpsSearch>;

/**
 * Looks for a fix ahead of an outdoor run. Location is used only after the runner asks for it, and
 * only while this screen is in front.
 */
export function useGpsSearch() {
  const {recording, dispatch} = useCore();
  const [status, setStatus] = useState<'idle' | 'requested' | 'refused'>('idle');
  const isForeground = useAppSelector(state => state.app.isForeground);
  const isOutdoor = useAppSelector(state => state.settings.runMode === 'outdoor');
  const isSearching = status === 'requested' && isOutdoor && isForeground;

  useFocusEffect(
    useCallback(
      () => (isSearching ? recording.acquireLocation() : undefined),
      [isSearching, recording],
    ),
  );
  useFocusEffect(useCallback(() => () => setStatus('idle'), []));

  return {
    canStart: isOutdoor && status === 'idle',
    isRefused: isOutdoor && status === 'refused',
    async startSearch() {
      setStatus((await dispatch(requestPermission('location'))) ? 'requested' : 'refused');
    },
    clearRefusal: () => setStatus('idle'),
  };
}
