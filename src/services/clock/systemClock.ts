import type {Clock} from './clock';

declare const performance: {now(): number};

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  getUtcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
