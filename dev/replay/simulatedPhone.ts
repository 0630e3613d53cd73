import {
  selectIsLocationLost,
  selectIsReconnecting,
} from '../../src/core/recording/recording.selectors';
import type {SimulatedPodSettings} from '../standIns/simulatedPod';
import {createTestCore, killTestCore, type TestCore} from '../testing/createTestCore';
import {pairTestPod} from '../testing/pairTestPod';
import {decodeHex, type TraceAction, type TraceEvent} from './trace';

/** What Live Run shows. */
function readProbe({recording, getState}: TestCore) {
  recording.refreshRun();
  const state = getState();
  return {
    ...state.recording.activeRun?.figures,
    phase: state.recording.activeRun?.phase ?? null,
    isReconnecting: selectIsReconnecting(state),
    isLocationLost: selectIsLocationLost(state),
  };
}

export type Probe = ReturnType<typeof readProbe>;

/** The real core on stand-ins, with a clock, storage and pods that outlast its process. */
export async function createSimulatedPhone() {
  let core = await createTestCore();
  let isAlive = true;
  const {clock} = core.services;
  const pods = new Map<string, SimulatedPodSettings>();
  const probes: Probe[] = [];

  function setPodInRange(podId: string, isInRange: boolean) {
    const pod = pods.get(podId);
    if (!pod) {
      throw new Error(`podId ${podId} is not paired`);
    }
    pod.isInRange = isInRange;
    if (isAlive) {
      core.services.bluetooth.setInRange(podId, isInRange);
    }
  }

  async function launchApp() {
    core = await createTestCore(killTestCore(core));
    isAlive = true;
    pods.forEach(pod => core.services.bluetooth.addPod(pod));
  }

  async function applyAppAction(action: TraceAction) {
    const {recording, services} = core;
    switch (action.type) {
      case 'pair':
        await pairTestPod(core, {
          id: action.podId,
          side: action.side,
          profile: action.profile,
          calibrationFactor: action.calibrationFactor,
        });
        return services.bluetooth.listPods().forEach(pod => pods.set(pod.id, pod));
      case 'packet':
        return services.bluetooth.sendMeasurement(action.podId, decodeHex(action.hex));
      case 'location':
        return services.location.sendFix(action);
      case 'start':
        return recording.startRun({mode: action.mode, workout: null, isLocationUsed: true});
      case 'pause':
        return recording.pauseRun();
      case 'resume':
        return recording.resumeRun();
      case 'lap':
        return recording.markLap();
      case 'stop':
        return recording.finishRun();
      case 'probe':
        return void probes.push(readProbe(core));
    }
  }

  async function applyAction(action: TraceAction) {
    switch (action.type) {
      case 'disconnect':
      case 'reconnect':
        return setPodInRange(action.podId, action.type === 'reconnect');
      case 'clockChange':
        return clock.shiftWallTime(action.offsetMs);
      case 'suspendTimers':
      case 'resumeTimers':
        return clock.setTimersSuspended(action.type === 'suspendTimers');
      case 'kill':
        isAlive = false;
        return void killTestCore(core);
      case 'launch':
        return launchApp();
      default:
        return isAlive ? applyAppAction(action) : undefined;
    }
  }

  /** Moves the clock to each event, and completes the work that it causes before the next. */
  async function playEvents(events: TraceEvent[]) {
    for (const event of events) {
      await clock.advanceTime(Math.max(0, event.atMs - clock.getElapsedMs()));
      await applyAction(event);
    }
    await clock.advanceTime(0);
  }

  return {playEvents, probes, clock, getCore: () => core};
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;
