import type {PushMessage} from '../../src/services/push/push';
import {createEmitter} from '../../src/utils/emitter';

export const SCRIPTED_MESSAGES: PushMessage[] = [
  {title: 'Feedback received', body: 'Thanks. Support is looking into your report.'},
  {title: 'Sync maintenance', body: 'Sync pauses tonight from 02:00 to 02:30 UTC.'},
];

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
