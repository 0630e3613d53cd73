import {useState} from 'react';
import {MAX_TITLE_LENGTH} from '../../../src/domain/runs/run';
import {parseTrace} from '../../replay/trace';
import {Hint, Section, useTask, type SectionProps} from '../controls';

const MAX_TRACE_MB = 100;

export function TraceSection({preview}: SectionProps) {
  const {isBusy, runTask, errorView} = useTask();
  const [addedTitle, setAddedTitle] = useState<string | null>(null);

  async function loadTrace(file: File) {
    setAddedTitle(null);
    if (file.size > MAX_TRACE_MB * 1e6) {
      throw new Error(`${file.name} is larger than ${MAX_TRACE_MB} MB`);
    }
    const events = parseTrace(await file.text());
    // The replay has a core of its own, which the panel needs for nothing else.
    const {replayTrace} = await import('../../replay/replayTrace');
    const {run, samples} = await replayTrace(events);
    const title = file.name.replace(/\.[^.]*$/, '').slice(0, MAX_TITLE_LENGTH);
    await preview.sampleData.importRun(run, samples, {title});
    setAddedTitle(title);
  }

  return (
    <Section title="Trace">
      <Hint>Replays recorded pod and location events, and adds the run to History.</Hint>
      <label className="button file-button">
        {isBusy ? 'Replaying…' : 'Load trace'}
        <input
          type="file"
          disabled={isBusy}
          onChange={({target}) => {
            const [file] = target.files ?? [];
            // Clearing the input lets the same file be chosen again.
            target.value = '';
            if (file) {
              void runTask(() => loadTrace(file));
            }
          }}
        />
      </label>
      {addedTitle !== null && <Hint>Added “{addedTitle}”.</Hint>}
      {errorView}
    </Section>
  );
}
