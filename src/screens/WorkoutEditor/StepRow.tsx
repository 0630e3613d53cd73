import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {lazy} from 'yup';
import {FormSheet} from '../../components/FormSheet';
import {ListRow} from '../../components/ListRow';
import {STEP_STYLES} from '../../components/workout/stepStyles';
import {DEFAULT_BLOCK, DEFAULT_PLAN} from '../../domain/workouts/presets';
import type {StepKind, WorkoutStep} from '../../domain/workouts/workout';
import {useUnits} from '../../hooks/useUnits';
import {formatStep} from '../../utils/formatWorkout';
import {StepEditor} from './StepEditor';
import {createStepSchema, parseStepValues, toStepValues} from './stepForm';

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
      <FormSheet
        isVisible={isEditing}
        title={title}
        initialValues={toStepValues(step ?? DEFAULT_STEPS[kind], units)}
        validationSchema={lazy(createStepSchema)}
        onSubmit={values => applyStep(parseStepValues(values, units))}
        onClose={() => setIsEditing(false)}>
        {() => (
          <StepEditor onRemove={step && kind !== 'work' ? () => applyStep(null) : undefined} />
        )}
      </FormSheet>
    </>
  );
}
