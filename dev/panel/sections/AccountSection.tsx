import {useEffect, useState} from 'react';
import {extractCodeDigits} from '../../../src/domain/account/signInInput';
import {fetchInboxMessages, type InboxMessage} from '../../emulators/inboxClient';
import {Hint, Log, Readout, Section, type SectionProps} from '../controls';

const POLL_INTERVAL_MS = 1500;

export function AccountSection({preview}: SectionProps) {
  const {ports} = preview;
  const {status, target} = preview.core.getState().account;
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () => fetchInboxMessages(ports).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [ports]);

  return (
    <Section title="Sign-in">
      <Readout label="Account" value={target ? `${target.address} (${status})` : status} />
      {messages ? (
        <Log
          label="Delivered codes"
          lines={messages.map(({to, text}) => `${extractCodeDigits(text)} to ${to}`).reverse()}
        />
      ) : (
        <Hint>The inbox is not running. It starts with the emulators.</Hint>
      )}
      <Hint>Any address or number works, such as runner@example.com or +1 202 555 0143.</Hint>
    </Section>
  );
}
