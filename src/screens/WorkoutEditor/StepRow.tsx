import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {STEP_STYLES} from '../../components/workout/stepStyles';
import {DEFAULT_BLOCK, DEFAULT_PLAN} from '../../domain/workouts/presets';
import type {StepKind, WorkoutStep} from '../../domain/workouts/workout';
import {useUnits} from '../../hooks/useUnits';
import {formatStep} from '../../utils/formatWorkout';
import {StepEditor} from './StepEditor';

const DEFAULT_STEPS = {...DEFAULT_PLAN, ...DEFAULT_BLOCK};

interface StepRowProps {
  kind: StepKind;
  /** Null for an optional step that is left out. */
  step: WorkoutStep | null;
  onChange(step: WorkoutStep | null): void;
}

/** Shows a step, and edits it in a sheet. */
export function StepRow({kind, step, onChange}: StepRowProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const [isEditing, setIsEditing] = useState(false);
  const title = t(`workouts.kinds.${kind}`);

  function applyStep(changedStep: WorkoutStep | null) {
    setIsEditing(false);
    onChange(changedStep);
  }

  return (
    <>
      <ListRow
        icon={step ? STEP_STYLES[kind].icon : 'plus'}
        title={title}
        subtitle={step ? formatStep(step, units) : t('workouts.editor.noStep')}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isVisible={isEditing} title={title} onClose={() => setIsEditing(false)}>
        <StepEditor
          step={step ?? DEFAULT_STEPS[kind]}
          onSubmit={applyStep}
          onRemove={step && kind !== 'work' ? () => applyStep(null) : undefined}
        />
      </Sheet>
    </>
  );
}
