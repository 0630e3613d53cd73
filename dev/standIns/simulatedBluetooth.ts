import type {Unsubscribe} from '../../src/utils/emitter';

export function createSimulatedBluetooth(
  startNativeTimer: (callback: () => void, delayMs: number) => Unsubscribe,
) {
  return {startNativeTimer};
}
