import {systemClock} from '../../src/services/clock/systemClock';
import {createEmitter} from '../../src/utils/emitter';
import {createTaskQueue} from '../../src/utils/taskQueue';
import {createSimulatedClock} from '../standIns/simulatedClock';

const TICK_INTERVAL_MS = 20;
/** Bounds one tick, so that a machine too slow for the time scale does not fall ever further back. */
const MAX_TICK_REAL_MS = 1500;
const MIN_JUMP_MS = 1000;

/** A simulated clock that follows real time at `timeScale`, and can jump ahead. */
export function createPreviewClock(startTimeMs: number, initialTimeScale: number) {
  const clock = createSimulatedClock(startTimeMs);
  const enqueueAdvance = createTaskQueue();
  const jumpEnds = createEmitter();
  let timeScale = initialTimeScale;
  let isJumping = false;
  let lastTickRealMs = performance.now();

  async function advanceClock(durationMs: number) {
    isJumping = durationMs > MIN_JUMP_MS;
    try {
      await clock.advanceTime(durationMs);
    } finally {
      if (isJumping) {
        isJumping = false;
        jumpEnds.emit();
      }
    }
  }

  async function followRealTime() {
    const realMs = Math.floor(performance.now() - lastTickRealMs);
    lastTickRealMs += realMs;
    try {
      await advanceClock(Math.min(realMs, MAX_TICK_REAL_MS) * timeScale);
    } finally {
      scheduleTick();
    }
  }

  function scheduleTick() {
    setTimeout(() => void enqueueAdvance(followRealTime), TICK_INTERVAL_MS);
  }

  scheduleTick();

  return {
    ...clock,
    getUtcOffsetMin: systemClock.getUtcOffsetMin,
    /** Advances by exactly `durationMs` and fires every timer on the way. */
    advanceTime: (durationMs: number) =>
      enqueueAdvance(async () => {
        await advanceClock(durationMs);
        lastTickRealMs = performance.now();
      }),
    getTimeScale: () => timeScale,
    /** 0 freezes the clock. Resolves once no tick at the previous scale is in progress. */
    setTimeScale(value: number) {
      timeScale = value;
      return enqueueAdvance(async () => {});
    },
    isJumping: () => isJumping,
    subscribeToJumpEnds: jumpEnds.subscribe,
  };
}

export type PreviewClock = ReturnType<typeof createPreviewClock>;
