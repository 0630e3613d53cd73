import {SAMPLE_WORKOUT} from '../../sampleData/trainingPlan';
import {Button, ButtonRow, Readout, Section, type SectionProps} from '../controls';

export function SampleDataSection({preview, reloadApp}: SectionProps) {
  const {sampleData} = preview;

  async function resetApp() {
    await preview.eraseEverything();
    reloadApp();
  }

  return (
    <Section title="Sample data">
      <Readout label="Stored runs" value={String(preview.core.getState().runs.ids.length)} />
      <ButtonRow>
        <Button label="Three months" onPress={() => sampleData.addTrainingHistory()} />
        <Button label="One run" onPress={() => sampleData.addRun({seed: Date.now()})} />
        <Button
          label="Intervals"
          onPress={() => sampleData.addRun({title: 'Track intervals', workout: SAMPLE_WORKOUT})}
        />
        <Button label="8-hour run" onPress={() => sampleData.addEightHourRun()} />
        <Button label="2,000 runs" onPress={() => sampleData.addManyRuns(2000)} />
      </ButtonRow>
      <ButtonRow>
        <Button label="Reset to a fresh install" onPress={resetApp} />
      </ButtonRow>
    </Section>
  );
}
