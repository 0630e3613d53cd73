import {MIN_MOVING_SPEED_MPS} from '../../../src/domain/gait/gaitFields';
import {formatPaceWithUnit} from '../../../src/utils/formatFigures';
import {Button, ButtonRow, Section, Slider, Toggle, type SectionProps} from '../controls';

const PRESET_SPEEDS_MPS = {Stand: 0, Walk: 1.4, Run: 3.3, Sprint: 6.5};

function formatSpeed(speedMps: number) {
  const speed = `${speedMps.toFixed(1)} m/s`;
  return speedMps < MIN_MOVING_SPEED_MPS
    ? speed
    : `${speed} · ${formatPaceWithUnit(1000 / speedMps, 'km')}`;
}

export function RunnerSection({preview: {simulator}}: SectionProps) {
  const {settings} = simulator.getState();
  return (
    <Section title="Runner">
      <Slider
        label="Speed"
        min={0}
        max={8}
        step={0.1}
        value={settings.speedMps}
        formatValue={formatSpeed}
        onChange={speedMps => simulator.updateRunner({speedMps})}
      />
      <ButtonRow>
        {Object.entries(PRESET_SPEEDS_MPS).map(([label, speedMps]) => (
          <Button key={label} label={label} onPress={() => simulator.updateRunner({speedMps})} />
        ))}
      </ButtonRow>
      <Slider
        label="Contact balance"
        min={42}
        max={58}
        step={0.5}
        value={settings.contactLeftPct}
        formatValue={leftPct => `L ${leftPct} / ${100 - leftPct} R`}
        onChange={contactLeftPct => simulator.updateRunner({contactLeftPct})}
      />
      <Toggle
        label="Noise and fatigue"
        value={settings.isNoisy}
        onChange={isNoisy => simulator.updateRunner({isNoisy})}
      />
    </Section>
  );
}
