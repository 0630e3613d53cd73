import type {SmsSender} from '../../functions/src/senders';
import {getInboxUrl} from '../emulators/inboxClient';
import type {Ports} from '../ports';

/** Delivers to the local inbox. */
export function createFakeSmsSender(ports: Ports): SmsSender {
  return {
    async sendSms(message) {
      const response = await fetch(getInboxUrl(ports), {
        method: 'POST',
        body: JSON.stringify(message),
      });
      if (!response.ok) {
        throw new Error(`Inbox answered an SMS with status ${response.status}`);
      }
    },
  };
}
