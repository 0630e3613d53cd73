import type {Core} from '../core';

export function startPushListeners(core: Core) {
  void core;
}
