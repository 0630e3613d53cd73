import type {Clock} from '../../src/services/clock/clock';
import type {Unsubscribe} from '../../src/utils/emitter';

export const SIMULATED_START_TIME_MS = Date.UTC(2027, 0, 9, 7, 0);

interface Timer {
  dueAtMs: number;
  callback: () => void;
  isNative: boolean;
}

/** Resolves after the promise callbacks that are pending, and those that they queue, have run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => {
    if (typeof setImmediate === 'function') {
      setImmediate(resolve);
      return;
    }
    // Browsers delay a nested setTimeout by 4 ms, and deliver a message at once.
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

/** A clock that moves only in `advanceTime`. */
export function createSimulatedClock(startTimeMs = SIMULATED_START_TIME_MS) {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let wallOffsetMs = startTimeMs;
  let sleptMs = 0;
  let areTimersSuspended = false;

  function addTimer(callback: () => void, delayMs: number, isNative: boolean): Unsubscribe {
    const timer = {dueAtMs: elapsedMs + delayMs, callback, isNative};
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(untilMs: number) {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      const isDue = timer.dueAtMs <= untilMs && (timer.isNative || !areTimersSuspended);
      if (isDue && (!nextTimer || timer.dueAtMs < nextTimer.dueAtMs)) {
        nextTimer = timer;
      }
    }
    return nextTimer;
  }

  /** Fires the timers that fall due, and completes the promises of each before the next. */
  async function advanceTime(durationMs: number) {
    const untilMs = elapsedMs + durationMs;
    await flushPromises();
    for (let timer = findNextTimer(untilMs); timer; timer = findNextTimer(untilMs)) {
      timers.delete(timer);
      elapsedMs = Math.max(elapsedMs, timer.dueAtMs);
      timer.callback();
      await flushPromises();
    }
    elapsedMs = untilMs;
  }

  const clock: Clock = {
    getWallTimeMs: () => wallOffsetMs + elapsedMs,
    getMonotonicTimeMs: () => elapsedMs - sleptMs,
    getUtcOffsetMin: () => 0,
    startTimer: (callback, delayMs) => addTimer(callback, delayMs, false),
  };

  return {
    ...clock,
    advanceTime,
    /** True time since the clock was created. */
    getElapsedMs: () => elapsedMs,
    /** A timer of the operating system, which fires while JS timers are suspended. */
    startNativeTimer: (callback: () => void, delayMs: number) => addTimer(callback, delayMs, true),
    setTimersSuspended(isSuspended: boolean) {
      areTimersSuspended = isSuspended;
    },
    shiftWallTime(offsetMs: number) {
      wallOffsetMs += offsetMs;
    },
    /** Lets time pass that the monotonic clock does not count. */
    sleepDevice(durationMs: number) {
      elapsedMs += durationMs;
      sleptMs += durationMs;
    },
    /** Drops every timer, as the end of the process does. */
    clearTimers() {
      timers.clear();
      areTimersSuspended = false;
    },
  };
}

export type SimulatedClock = ReturnType<typeof createSimulatedClock>;
