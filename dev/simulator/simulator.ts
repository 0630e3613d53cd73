import type {PodSide} from '../../src/domain/pods/pod';
import type {LocationFix} from '../../src/domain/route/locationFix';
import type {Unsubscribe} from '../../src/utils/emitter';
import type {SimulatedBluetooth} from '../standIns/simulatedBluetooth';
import type {SimulatedPodOptions} from '../standIns/simulatedPod';
import {computeGait} from './gaitModel';
import {createRoute} from './route';
import {createRunner} from './runner';

export const SIMULATED_POD_KEYS = ['left', 'right', 'rsc'] as const;
export type SimulatedPodKey = (typeof SIMULATED_POD_KEYS)[number];

export const SIMULATED_PODS = {
  left: {id: 'sim-left', name: 'Instep 7C21', side: 'left', batteryPct: 82, rssiDbm: -52},
  right: {id: 'sim-right', name: 'Instep 9F04', side: 'right', batteryPct: 79, rssiDbm: -58},
  rsc: {id: 'sim-rsc', name: 'RunPod 3B', side: 'single', profile: 'rsc', rssiDbm: -76},
} satisfies Record<SimulatedPodKey, SimulatedPodOptions & {side: PodSide}>;

const PACKET_INTERVAL_MS = 500;
const FIX_INTERVAL_MS = 1000;
const ROUTE_LENGTH_M = 5200;
const SEED = 4;

export interface RunnerSettings {
  speedMps: number;
  /** The left foot's share of contact time; 50 is symmetric. */
  contactLeftPct: number;
  /** False makes every value an exact function of the speed. */
  isNoisy: boolean;
  hasGpsSignal: boolean;
}

export interface PodSettings {
  /** How much the pod over-reads distance, speed and stride; -2 reads 392 m for 400 m. */
  distanceErrorPct: number;
  /** False leaves the pod lying still while the runner moves. */
  isMoving: boolean;
}

/** Plain data, so that the pods can outlast the app's process. */
export interface SimulatorState {
  settings: RunnerSettings;
  pods: Record<SimulatedPodKey, PodSettings & {totalDistanceM: number; uptimeMs: number}>;
  /** The true distance that the runner has covered. */
  distanceM: number;
  runningTimeS: number;
}

function createSimulatorState(): SimulatorState {
  const pod = {distanceErrorPct: 0, isMoving: true, totalDistanceM: 0, uptimeMs: 0};
  return {
    settings: {speedMps: 3.3, contactLeftPct: 50, isNoisy: true, hasGpsSignal: true},
    pods: {left: {...pod}, right: {...pod}, rsc: {...pod}},
    distanceM: 0,
    runningTimeS: 0,
  };
}

interface SimulatorOptions {
  bluetooth: Pick<SimulatedBluetooth, 'addPod' | 'sendReading' | 'setInRange' | 'setBattery'>;
  sendFix(fix: LocationFix): void;
  /** Any time base that is never set. */
  getTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** The state of an earlier simulator, and the time that has passed since it was read. */
  resumeFrom?: {state: SimulatorState; elapsedMs: number};
}

/** A runner who wears a Gait pod on each shoe and an RSC pod, and carries a phone with GPS. */
export function createSimulator(options: SimulatorOptions) {
  const {bluetooth, getTimeMs, resumeFrom} = options;
  const state = resumeFrom?.state ?? createSimulatorState();
  const runner = createRunner(SEED);
  const route = createRoute(SEED, ROUTE_LENGTH_M);
  let lastUpdateMs = getTimeMs() - (resumeFrom?.elapsedMs ?? 0);

  /** Moves the runner and the pods' counters up to the present. */
  function advanceToNow() {
    const nowMs = getTimeMs();
    const elapsedMs = nowMs - lastUpdateMs;
    lastUpdateMs = nowMs;
    const input = {...state.settings, runningTimeS: state.runningTimeS, formOffset: 0};
    const {speedMps, measureFoot} = runner.advanceRunner(elapsedMs / 1000, input);
    const coveredM = (speedMps * elapsedMs) / 1000;
    state.distanceM += coveredM;
    state.runningTimeS += speedMps > 0 ? elapsedMs / 1000 : 0;
    for (const pod of Object.values(state.pods)) {
      pod.uptimeMs += elapsedMs;
      pod.totalDistanceM += pod.isMoving ? coveredM * (1 + pod.distanceErrorPct / 100) : 0;
    }
    return measureFoot;
  }

  function sendPackets() {
    const measureFoot = advanceToNow();
    for (const key of SIMULATED_POD_KEYS) {
      const {isMoving, distanceErrorPct, totalDistanceM, uptimeMs} = state.pods[key];
      const gait = isMoving ? measureFoot(SIMULATED_PODS[key].side) : computeGait(0, 0);
      const scale = 1 + distanceErrorPct / 100;
      bluetooth.sendReading(SIMULATED_PODS[key].id, {
        ...gait,
        speedMps: gait.speedMps && gait.speedMps * scale,
        strideM: gait.strideM && gait.strideM * scale,
        totalDistanceM,
        uptimeMs,
      });
    }
  }

  function sendFix() {
    if (state.settings.hasGpsSignal) {
      advanceToNow();
      options.sendFix(route.getFix(state.distanceM, state.settings.isNoisy ? 1.5 : 0));
    }
  }

  function repeatEvery(intervalMs: number, callback: () => void) {
    options.startTimer(() => {
      repeatEvery(intervalMs, callback);
      callback();
    }, intervalMs);
  }

  /** Applies a change from now on; the time up to now counts with the previous values. */
  function applyChanges<Target extends object>(target: Target, changes: Partial<Target>) {
    advanceToNow();
    Object.assign(target, changes);
  }

  for (const {side, ...pod} of Object.values(SIMULATED_PODS)) {
    bluetooth.addPod(pod);
  }
  repeatEvery(PACKET_INTERVAL_MS, sendPackets);
  repeatEvery(FIX_INTERVAL_MS, sendFix);

  return {
    /** Sends a packet from each pod now, in addition to the periodic ones. */
    sendPackets,
    getState() {
      advanceToNow();
      return state;
    },
    updateRunner: (changes: Partial<RunnerSettings>) => applyChanges(state.settings, changes),
    updatePod: (key: SimulatedPodKey, changes: Partial<PodSettings>) =>
      applyChanges(state.pods[key], changes),
    rebootPod: (key: SimulatedPodKey) =>
      applyChanges(state.pods[key], {totalDistanceM: 0, uptimeMs: 0}),
    resetFatigue: () => applyChanges(state, {runningTimeS: 0}),
    setInRange: (key: SimulatedPodKey, isInRange: boolean) =>
      bluetooth.setInRange(SIMULATED_PODS[key].id, isInRange),
    setBattery: (key: SimulatedPodKey, batteryPct: number) =>
      bluetooth.setBattery(SIMULATED_PODS[key].id, batteryPct),
  };
}

export type Simulator = ReturnType<typeof createSimulator>;
