import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Metric} from '../../../domain/summary/summary';
import {colors, radii, scaleSize, spacing} from '../../../theme';
import {
  BounceDrawing,
  CadenceDrawing,
  ImpactDrawing,
  PaceDrawing,
  PitchDrawing,
  PowerDrawing,
  RollDrawing,
  SpeedLossDrawing,
  StepPhaseDrawing,
  StiffnessDrawing,
  StrideDrawing,
} from './drawings';
import {VIEW_BOX} from './shapes';

const DRAWINGS: Record<Metric, ReactElement> = {
  speedMps: <PaceDrawing />,
  cadenceSpm: <CadenceDrawing />,
  strideM: <StrideDrawing />,
  contactMs: <StepPhaseDrawing phase="contact" />,
  flightMs: <StepPhaseDrawing phase="flight" />,
  vertOscCm: <BounceDrawing showsStep={false} />,
  verticalRatioPct: <BounceDrawing showsStep />,
  pitchDeg: <PitchDrawing />,
  rollDeg: <RollDrawing />,
  stiffnessKnM: <StiffnessDrawing />,
  speedLossMps: <SpeedLossDrawing />,
  posturePowerRatioPct: <PowerDrawing axes={['vertical', 'lateral']} />,
  powerVertW: <PowerDrawing axes={['vertical']} />,
  powerHorizW: <PowerDrawing axes={['horizontal']} />,
  powerLatW: <PowerDrawing axes={['lateral']} />,
  impactG: <ImpactDrawing axes={['vertical', 'horizontal', 'lateral']} />,
  impactVertG: <ImpactDrawing axes={['vertical']} />,
  impactHorizG: <ImpactDrawing axes={['horizontal']} />,
  impactLatG: <ImpactDrawing axes={['lateral']} />,
};

/** Decorative: the explanation beside it says the same. */
export function MetricIllustration({metric}: {metric: Metric}) {
  const {width, height} = VIEW_BOX;
  return (
    <View aria-hidden style={styles.panel}>
      <Svg width="100%" height={scaleSize(height)} viewBox={`0 0 ${width} ${height}`}>
        {DRAWINGS[metric]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {paddingVertical: spacing.sm, borderRadius: radii.tile, backgroundColor: colors.tint},
});
