import {useState} from 'react';
import {SIMULATED_PODS, type SimulatedPodKey} from '../../simulator/simulator';
import {Button, ButtonRow, Choice, Readout, Section, Slider, Toggle} from '../controls';
import type {SectionProps} from '../controls';

const POD_LABELS = {left: 'Left', right: 'Right', rsc: 'RSC'};

export function SimulatedPodsSection({preview}: SectionProps) {
  const {simulator} = preview;
  const {bluetooth} = preview.services;
  const [podKey, setPodKey] = useState<SimulatedPodKey>('left');
  const {id, name} = SIMULATED_PODS[podKey];
  const pod = simulator.getState().pods[podKey];
  const device = bluetooth.listPods().find(candidate => candidate.id === id);

  async function pairBothPods() {
    await preview.pairPod('left');
    await preview.pairPod('right');
  }

  return (
    <Section title="Pods">
      <Choice label="Pod" options={POD_LABELS} value={podKey} onChange={setPodKey} />
      <Readout label={name} value={bluetooth.isConnected(id) ? 'Connected' : 'Not connected'} />
      <Toggle
        label="In range"
        value={device?.isInRange ?? false}
        onChange={isInRange => simulator.setInRange(podKey, isInRange)}
      />
      <Toggle
        label="Moving with the runner"
        value={pod.isMoving}
        onChange={isMoving => simulator.updatePod(podKey, {isMoving})}
      />
      <Slider
        label="Battery"
        min={0}
        max={100}
        step={1}
        value={device?.batteryPct ?? 0}
        formatValue={batteryPct => `${batteryPct}%`}
        onChange={batteryPct => simulator.setBattery(podKey, batteryPct)}
      />
      <Slider
        label="Distance error"
        min={-25}
        max={25}
        step={0.1}
        value={pod.distanceErrorPct}
        formatValue={errorPct => `${errorPct > 0 ? '+' : ''}${errorPct.toFixed(1)}%`}
        onChange={distanceErrorPct => simulator.updatePod(podKey, {distanceErrorPct})}
      />
      <ButtonRow>
        <Button label="Reboot pod" onPress={() => simulator.rebootPod(podKey)} />
        {preview.core.getState().pods.paired.length === 0 && (
          <Button label="Pair left and right" onPress={pairBothPods} />
        )}
      </ButtonRow>
    </Section>
  );
}
