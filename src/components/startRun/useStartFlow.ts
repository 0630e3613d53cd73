import {useEffect, useRef, useState} from 'react';
import {requestPermission} from '../../core/runStatus/permissions.thunks';
import {selectReadiness} from '../../core/runStatus/readiness.selectors';
import type {Workout} from '../../domain/workouts/workout';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {waitForModalDismissal} from '../../hooks/useModalPresence';

const POD_PROMPTS = {
  noPod: null,
  bluetoothOff: 'bluetoothOff',
  bluetoothDenied: 'bluetoothDenied',
  bluetoothUnsupported: 'bluetoothUnsupported',
  waitingForPod: 'noPodConnected',
  waitingForPods: 'noPodConnected',
  waitingForLeftPod: 'leftPodMissing',
  waitingForRightPod: 'rightPodMissing',
  waitingForGps: null,
  lowBattery: null,
  ready: null,
} as const;

export type StartPrompt =
  NonNullable<(typeof POD_PROMPTS)[keyof typeof POD_PROMPTS]> | 'locationRefused';

export type StartFlow = ReturnType<typeof useStartFlow>;

/** The checks and questions between Start and a recording, which opens Live Run by itself. */
export function useStartFlow(workout: Workout | null, onLeave?: () => void) {
  const {recording, dispatch, getState, services} = useCore();
  const navigation = useAppNavigation();
  const readiness = useAppSelector(selectReadiness);
  const [stage, setStage] = useState<'idle' | 'pods' | 'locationRefused'>('idle');
  // Android answers a second request with a refusal while the first one is open.
  const isRequestingLocation = useRef(false);
  const podPrompt = POD_PROMPTS[readiness];
  const prompts = {idle: null, pods: podPrompt, locationRefused: 'locationRefused'} as const;

  // A question about the pods ends when they connect, and does not return when they drop again.
  useEffect(() => {
    if (stage === 'pods' && podPrompt === null) {
      setStage('idle');
    }
  }, [stage, podPrompt]);

  async function leaveFlow() {
    setStage('idle');
    if (onLeave && stage !== 'idle') {
      await waitForModalDismissal();
    }
    onLeave?.();
  }

  async function openDevice() {
    await leaveFlow();
    navigation.navigate('Tabs', {screen: 'Device'}, {pop: true});
  }

  function startRecording(isLocationUsed: boolean) {
    void leaveFlow();
    recording.startRun({mode: getState().settings.runMode, workout, isLocationUsed});
    services.haptics.playHaptic('success');
    // Asked after the start, because the run does not depend on the answer.
    void dispatch(requestPermission('notifications'));
  }

  async function startOutdoors() {
    isRequestingLocation.current = true;
    const isGranted = await dispatch(requestPermission('location'));
    isRequestingLocation.current = false;
    if (isGranted) {
      startRecording(true);
    } else {
      setStage('locationRefused');
    }
  }

  async function startWithConnectedPods() {
    setStage('idle');
    if (getState().settings.runMode !== 'outdoor') {
      startRecording(false);
    } else if (!isRequestingLocation.current) {
      await startOutdoors();
    }
  }

  function requestStart() {
    if (readiness === 'noPod') {
      void openDevice();
    } else if (podPrompt) {
      setStage('pods');
    } else {
      void startWithConnectedPods();
    }
  }

  return {
    prompt: prompts[stage],
    requestStart,
    startWithConnectedPods,
    startWithoutLocation: () => startRecording(false),
    openDevice,
    closePrompt: () => setStage('idle'),
  };
}
