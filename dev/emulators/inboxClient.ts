import {extractCodeDigits} from '../../src/domain/account/signInInput';
import {LOOPBACK_HOST, type Ports} from '../ports';

export interface InboxMessage {
  id: number;
  channel: 'email' | 'phone';
  to: string;
  text: string;
}

export function getInboxUrl(ports: Ports, host = LOOPBACK_HOST) {
  return `http://${host}:${ports.inbox}/messages`;
}

/** Newest first. */
export async function fetchInboxMessages(ports: Ports, host?: string): Promise<InboxMessage[]> {
  const response = await fetch(getInboxUrl(ports, host));
  return response.json();
}

/** A message is in the inbox by the time `requestCode` answers. `address` is normalized. */
export async function fetchLatestCode(ports: Ports, address: string, host?: string) {
  const message = (await fetchInboxMessages(ports, host)).find(({to}) => to === address);
  if (!message) {
    throw new Error(`Inbox has no message to ${address}`);
  }
  return extractCodeDigits(message.text);
}
