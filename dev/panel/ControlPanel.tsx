import type {ComponentType} from 'react';
import type {SectionProps} from './controls';

/** Sections that are not listed here follow in alphabetical order. */
const LEADING_SECTION_NAMES = [
  'RunnerSection',
  'TimeSection',
  'SampleDataSection',
  'TraceSection',
  'SimulatedPodsSection',
  'PhoneSection',
  'PermissionsSection',
  'OutputSection',
];

const sectionModules = import.meta.glob<Record<string, ComponentType<SectionProps>>>(
  './sections/*Section.tsx',
  {eager: true},
);

function getSectionRank(name: string) {
  const index = LEADING_SECTION_NAMES.indexOf(name);
  return index === -1 ? LEADING_SECTION_NAMES.length : index;
}

const sections = Object.values(sectionModules)
  .flatMap(sectionModule => Object.entries(sectionModule))
  .filter(([name]) => name.endsWith('Section'))
  .sort(([first], [second]) => getSectionRank(first) - getSectionRank(second));

/** Renders each exported `…Section` component of ./sections. */
export function ControlPanel(props: SectionProps) {
  return (
    <div className="panel-sections">
      {sections.map(([name, Section]) => (
        <Section key={name} {...props} />
      ))}
    </div>
  );
}
