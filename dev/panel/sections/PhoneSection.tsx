import {Button, ButtonRow, Section, Toggle, type SectionProps} from '../controls';

const LATE_RELAUNCH_S = 15 * 60;

export function PhoneSection({preview, reloadApp}: SectionProps) {
  const {bluetooth, network, appState, storage} = preview.services;

  function relaunchApp(downtimeS: number) {
    preview.killApp(downtimeS);
    reloadApp();
  }

  return (
    <Section title="Phone">
      <Toggle
        label="Bluetooth"
        value={bluetooth.getAdapterState() === 'on'}
        onChange={isOn => bluetooth.setAdapterState(isOn ? 'on' : 'off')}
      />
      <Toggle
        label="GPS signal"
        value={preview.simulator.getState().settings.hasGpsSignal}
        onChange={hasGpsSignal => preview.simulator.updateRunner({hasGpsSignal})}
      />
      <Toggle label="Network" value={network.isOnline()} onChange={network.setOnline} />
      <Toggle
        label="App in foreground"
        value={appState.isForeground()}
        onChange={preview.setForeground}
      />
      <Toggle
        label="Storage writes fail"
        value={storage.faults.areWritesFailing}
        onChange={areWritesFailing => Object.assign(storage.faults, {areWritesFailing})}
      />
      <Toggle
        label="Storage reads fail"
        value={storage.faults.areReadsFailing}
        onChange={areReadsFailing => Object.assign(storage.faults, {areReadsFailing})}
      />
      <ButtonRow>
        <Button label="Kill and relaunch" onPress={() => relaunchApp(0)} />
        <Button label="Kill for 15 min" onPress={() => relaunchApp(LATE_RELAUNCH_S)} />
      </ButtonRow>
    </Section>
  );
}
