import type {Workout} from '../../src/domain/workouts/workout';
import {createRandom} from '../simulator/random';
import type {RunShape} from './generateRun';

export const SAMPLE_WORKOUT: Workout = {
  id: 'sample-workout',
  name: '6 × 800 m',
  warmUp: {end: {type: 'time', durationS: 600}, targetPace: null},
  blocks: [
    {
      repetitionCount: 6,
      work: {
        end: {type: 'distance', distanceM: 800},
        targetPace: {fastestSPerKm: 230, slowestSPerKm: 245},
      },
      recovery: {end: {type: 'time', durationS: 90}, targetPace: null},
    },
  ],
  coolDown: {end: {type: 'time', durationS: 420}, targetPace: null},
};

export const EIGHT_HOUR_RUN = {
  title: 'Lakeside ultra',
  durationS: 8 * 3600,
  speedMps: 2.85,
  walkBreaks: Array.from({length: 9}, (_, index) => ({startS: 2900 * (index + 1), durationS: 240})),
  gaps: [{startS: 12_600, durationS: 180}],
  seed: 8,
};

type PlannedRun = Partial<RunShape> & {title: string; notes?: string; daysAgo: number};

const TRAINING_WEEK: (PlannedRun & {durationS: number; speedMps: number})[] = [
  {daysAgo: 1, title: 'Morning run', durationS: 3100, speedMps: 3.3},
  {daysAgo: 3, title: 'Track intervals', durationS: 0, speedMps: 3.2, workout: SAMPLE_WORKOUT},
  {daysAgo: 4, title: 'Easy treadmill', durationS: 1800, speedMps: 2.95, mode: 'treadmill'},
  {
    daysAgo: 7,
    title: 'Long run',
    notes: 'River path out, forest back. Legs got heavy in the last 3 km.',
    durationS: 5400,
    speedMps: 3.1,
  },
];

/** Four runs a week, newest first, by a runner whose form and symmetry improve over time. */
export function listTrainingRuns(weekCount: number): PlannedRun[] {
  const random = createRandom(weekCount);
  return Array.from({length: weekCount}).flatMap((_, weekIndex) => {
    const age = weekIndex / weekCount;
    const isRecoveryWeek = weekIndex % 4 === 3;
    const week = isRecoveryWeek ? TRAINING_WEEK.filter(run => !run.workout) : TRAINING_WEEK;
    return week.map((run, runIndex) => ({
      ...run,
      mode: run.mode === 'treadmill' && isRecoveryWeek ? 'indoor' : (run.mode ?? 'outdoor'),
      title: run.mode === 'treadmill' && isRecoveryWeek ? 'Indoor track' : run.title,
      daysAgo: run.daysAgo + 7 * weekIndex,
      durationS: Math.round(run.durationS * random.getBetween(0.85, 1.15) * (1 - 0.25 * age)),
      speedMps: run.speedMps * random.getBetween(0.97, 1.03) * (1 - 0.04 * age),
      contactLeftPct: 50.3 + 1.8 * age + random.getBetween(-0.3, 0.3),
      formOffset: 0.9 * age - 0.3 + random.getBetween(-0.1, 0.1),
      seed: weekIndex * 10 + runIndex + 1,
    }));
  });
}
