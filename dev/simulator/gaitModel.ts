import {mapGaitFields, type GaitValues} from '../../src/domain/gait/gaitFields';

const MASS_KG = 70;
const LEG_LENGTH_M = 0.95;
const GRAVITY_MPS2 = 9.81;
const MIN_WALKING_SPEED_MPS = 0.3;
const MIN_RUNNING_SPEED_MPS = 2;
const MIN_FLIGHT_S = 0.02;
const UNMEASURED_GAIT: GaitValues = mapGaitFields(() => null);

function computeWalkingGait(speedMps: number): GaitValues {
  const cadenceSpm = 62 + 36 * speedMps;
  return {...UNMEASURED_GAIT, speedMps, cadenceSpm, strideM: (speedMps * 60) / cadenceSpm};
}

/** A spring-mass model: a sine-shaped ground force yields oscillation and leg stiffness. */
function computeRunningGait(speedMps: number, fatigue: number): GaitValues {
  const cadenceSpm = 150 + 7 * speedMps - 4 * fatigue;
  const stepS = 60 / cadenceSpm;
  const contactS = Math.min(0.55 * speedMps ** -0.66 * (1 + 0.05 * fatigue), stepS - MIN_FLIGHT_S);
  const flightS = stepS - contactS;
  const peakForceG = (Math.PI / 2) * (stepS / contactS);
  const stanceDropM = GRAVITY_MPS2 * contactS ** 2 * (peakForceG / Math.PI ** 2 - 1 / 8);
  const oscillationM = stanceDropM + (GRAVITY_MPS2 * flightS ** 2) / 8;
  const halfStanceM = (speedMps * contactS) / 2;
  const compressionM = LEG_LENGTH_M - Math.sqrt(LEG_LENGTH_M ** 2 - halfStanceM ** 2) + stanceDropM;
  const weightN = MASS_KG * GRAVITY_MPS2;
  return {
    speedMps,
    cadenceSpm,
    strideM: speedMps * stepS,
    contactMs: contactS * 1000,
    flightMs: flightS * 1000,
    vertOscCm: oscillationM * 100,
    pitchDeg: 11 - 1.5 * speedMps + 2 * fatigue,
    rollDeg: 6 + 0.4 * speedMps + 1.2 * fatigue,
    stiffnessKnM: (peakForceG * weightN) / compressionM / 1000,
    speedLossMps: 0.06 * speedMps * (1 + 0.12 * fatigue),
    powerVertW: (0.48 * weightN * oscillationM) / stepS,
    powerHorizW: 0.76 * MASS_KG * speedMps,
    powerLatW: 0.05 * MASS_KG * speedMps * (1 + 0.2 * fatigue),
    impactVertG: 3.4 * peakForceG * (1 + 0.06 * fatigue),
    impactHorizG: 1.1 * speedMps,
    impactLatG: 0.9 + 0.1 * speedMps,
  };
}

/**
 * The gait of a symmetric runner. `fatigue` is 0 when fresh and 1 when exhausted. A pod measures
 * only speed, cadence and stride while walking.
 */
export function computeGait(speedMps: number, fatigue: number): GaitValues {
  if (speedMps < MIN_WALKING_SPEED_MPS) {
    return {...UNMEASURED_GAIT, speedMps, cadenceSpm: 0};
  }
  return speedMps < MIN_RUNNING_SPEED_MPS
    ? computeWalkingGait(speedMps)
    : computeRunningGait(speedMps, fatigue);
}
