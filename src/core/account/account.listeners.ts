import type {Core} from '../core';

export function startAccountListeners(core: Core) {
  void core;
}
