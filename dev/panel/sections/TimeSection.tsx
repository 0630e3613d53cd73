import {Button, ButtonRow, Choice, Readout, Section, type SectionProps} from '../controls';

const TIME_SCALE_LABELS: Record<string, string> = {0: 'Stop', 1: '1×', 10: '10×', 60: '60×'};
const JUMP_DURATIONS_S = {'+1 min': 60, '+10 min': 600, '+1 hour': 3600};

export function TimeSection({preview}: SectionProps) {
  const {clock} = preview.services;
  const wallTime = new Date(clock.getWallTimeMs()).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
  return (
    <Section title="Time">
      <Readout label="Clock" value={wallTime} />
      <Choice
        label="Acceleration"
        options={TIME_SCALE_LABELS}
        value={String(clock.getTimeScale())}
        onChange={timeScale => clock.setTimeScale(Number(timeScale))}
      />
      <ButtonRow>
        {Object.entries(JUMP_DURATIONS_S).map(([label, durationS]) => (
          <Button key={label} label={label} onPress={() => preview.fastForward(durationS)} />
        ))}
      </ButtonRow>
    </Section>
  );
}
