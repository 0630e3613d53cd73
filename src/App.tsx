import type {Core} from './core/core';

export function App({core}: {core: Core}) {
  void core;
  return null;
}
