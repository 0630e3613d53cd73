import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {STEP_STYLES} from '../../components/workout/stepStyles';
import type {WorkoutBlock, WorkoutPlan, WorkoutStep} from '../../domain/workouts/workout';
import {useUnits} from '../../hooks/useUnits';
import {formatStep} from '../../utils/formatWorkout';

function EasyStepRow({kind, step}: {kind: 'warmUp' | 'coolDown'; step: WorkoutStep | null}) {
  const {t} = useTranslation();
  const units = useUnits();
  return (
    step && (
      <ListRow
        icon={STEP_STYLES[kind].icon}
        title={t(`workouts.kinds.${kind}`)}
        subtitle={formatStep(step, units)}
      />
    )
  );
}

function BlockRow({block: {repetitionCount, work, recovery}}: {block: WorkoutBlock}) {
  const {t} = useTranslation();
  const units = useUnits();
  const step = formatStep(work, units);
  return (
    <ListRow
      icon={STEP_STYLES.work.icon}
      title={repetitionCount > 1 ? t('workouts.repeated', {count: repetitionCount, step}) : step}
      subtitle={recovery ? t('workouts.recovery', {step: formatStep(recovery, units)}) : undefined}
    />
  );
}

export function WorkoutSteps({plan}: {plan: WorkoutPlan}) {
  return (
    <>
      <EasyStepRow kind="warmUp" step={plan.warmUp} />
      {plan.blocks.map((block, index) => (
        <BlockRow key={index} block={block} />
      ))}
      <EasyStepRow kind="coolDown" step={plan.coolDown} />
    </>
  );
}
