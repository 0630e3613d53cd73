import {SCRIPTED_MESSAGES} from '../../standIns/fakePushGateway';
import {Button, ButtonRow, Hint, Section, type SectionProps} from '../controls';

export function PushSection({preview}: SectionProps) {
  return (
    <Section title="Push messages">
      <ButtonRow>
        {SCRIPTED_MESSAGES.map(message => (
          <Button
            key={message.title}
            label={message.title}
            onPress={() => preview.services.push.sendMessage(message)}
          />
        ))}
      </ButtonRow>
      <Hint>The app turns each message into a local notice.</Hint>
    </Section>
  );
}
