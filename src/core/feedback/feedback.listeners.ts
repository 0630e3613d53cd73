import type {Core} from '../core';

export function startFeedbackListeners(core: Core) {
  void core;
}
