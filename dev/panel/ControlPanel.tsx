import type {SectionProps} from './controls';
import {AccountSection} from './sections/AccountSection';
import {MediaSection} from './sections/MediaSection';
import {OutputSection} from './sections/OutputSection';
import {PermissionsSection} from './sections/PermissionsSection';
import {PhoneSection} from './sections/PhoneSection';
import {PushSection} from './sections/PushSection';
import {RunnerSection} from './sections/RunnerSection';
import {SampleDataSection} from './sections/SampleDataSection';
import {SimulatedPodsSection} from './sections/SimulatedPodsSection';
import {TimeSection} from './sections/TimeSection';
import {TraceSection} from './sections/TraceSection';

export function ControlPanel(props: SectionProps) {
  return (
    <div className="panel-sections">
      <RunnerSection {...props} />
      <TimeSection {...props} />
      <SampleDataSection {...props} />
      <TraceSection {...props} />
      <SimulatedPodsSection {...props} />
      <PhoneSection {...props} />
      <PermissionsSection {...props} />
      <OutputSection {...props} />
      <AccountSection {...props} />
      <MediaSection {...props} />
      <PushSection {...props} />
    </div>
  );
}
