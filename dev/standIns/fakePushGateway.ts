import type {PushMessage} from '../../src/services/push/push';
import {createEmitter} from '../../src/utils/emitter';

export function createFakePushGateway() {
  const messages = createEmitter<PushMessage>();
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    register: async (token: string) => void registeredTokens.push(token),
    onMessage: messages.subscribe,
    sendMessage: messages.emit,
  };
}
