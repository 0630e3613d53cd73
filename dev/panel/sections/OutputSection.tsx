import {Button, ButtonRow, Hint, Log, Readout, Section, type SectionProps} from '../controls';

export function OutputSection({preview}: SectionProps) {
  const {notifications, speech, haptics, keepAwake, permissions, crashReporter} = preview.services;
  const {ongoingNotification} = notifications;
  return (
    <Section title="Output">
      <div className="notification">
        <h3>{ongoingNotification?.title ?? 'Ongoing notification'}</h3>
        <Hint>{ongoingNotification?.body ?? 'Shown during a run'}</Hint>
        <ButtonRow>
          {ongoingNotification?.actions.map(({id, label}) => (
            <Button key={id} label={label} onPress={() => notifications.pressAction(id)} />
          ))}
        </ButtonRow>
      </div>
      <Readout label="Screen kept awake" value={keepAwake.isScreenAwake ? 'Yes' : 'No'} />
      <Readout label="Settings opened" value={permissions.openedSettings.at(-1) ?? 'No'} />
      <Log label="Spoken cues" lines={speech.spokenTexts} />
      <Log label="Haptics" lines={haptics.playedHaptics} />
      <Log
        label="Notices"
        lines={notifications.notices.map(({title, body}) => `${title}: ${body}`)}
      />
      <Log
        label="Error reports"
        lines={crashReporter.recordedErrors.map(({context, error}) => `${context}: ${error}`)}
      />
    </Section>
  );
}
