/** `cue` is strong enough for a pocket and works with the screen locked. */
export type HapticKind = 'selection' | 'impact' | 'success' | 'warning' | 'cue';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
