import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../../theme';
import {Arrow, Ground, GROUND_Y, Label, ROUND_STROKE, Runner, Shoe} from './shapes';

const LABEL_Y = 116;
const GUIDE_STROKE = {
  ...ROUND_STROKE,
  stroke: colors.outline,
  strokeWidth: 1.2,
  strokeDasharray: '2 4',
};
const FOOTPRINT_XS = [40, 76, 112, 148, 184, 220, 256];

export type Axis = 'vertical' | 'horizontal' | 'lateral';

export function PaceDrawing() {
  return (
    <>
      <Ground />
      <Path d="M40 92V52M260 92V52" {...ROUND_STROKE} stroke={colors.indigo} strokeWidth={2.5} />
      <Path d="M41 51l18 7l-18 7ZM261 51l18 7l-18 7Z" fill={colors.accent} />
      <Path
        d="M104 36h22M94 46h28M104 56h14"
        {...ROUND_STROKE}
        stroke={colors.accentSoft}
        strokeWidth={3}
      />
      <Runner x={152} y={56} />
      <Arrow from={[82, 112]} to={[40, 112]} />
      <Arrow from={[218, 112]} to={[260, 112]} />
      <Label x={150} y={LABEL_Y} name="time" />
    </>
  );
}

export function CadenceDrawing() {
  return (
    <>
      {FOOTPRINT_XS.map((x, index) => (
        <G
          key={x}
          transform={index % 2 ? `translate(${x} 60) rotate(8)` : `translate(${x} 32) rotate(-8)`}
          fill={index % 2 ? colors.right : colors.left}>
          <Ellipse cx={7} rx={12} ry={7.5} />
          <Rect x={-18} y={-5.5} width={11} height={11} rx={4.5} />
        </G>
      ))}
      <Arrow from={[22, 88]} to={[278, 88]} isDoubleHeaded />
      <Label x={150} y={110} name="minute" />
    </>
  );
}

export function StrideDrawing() {
  return (
    <>
      <Ground />
      <Path d="M78 54Q145 -2 212 54" {...GUIDE_STROKE} />
      <Shoe x={46} y={GROUND_Y} isMuted />
      <Shoe x={196} y={GROUND_Y} />
      <Arrow from={[86, 112]} to={[48, 112]} />
      <Arrow from={[160, 112]} to={[198, 112]} />
      <Label x={123} y={LABEL_Y} name="step" />
    </>
  );
}

export function StepPhaseDrawing({phase}: {phase: 'contact' | 'flight'}) {
  const isContact = phase === 'contact';
  const bar = {y: GROUND_Y + 1, height: 7, rx: 3.5};
  return (
    <>
      <Shoe x={20} y={GROUND_Y - 1} scale={0.8} pitchDeg={18} isMuted={!isContact} />
      <Shoe x={80} y={GROUND_Y - 1} scale={0.8} isMuted={!isContact} />
      <Shoe x={139} y={GROUND_Y - 29} scale={0.8} pitchDeg={-38} isMuted={!isContact} />
      <Shoe x={214} y={42} scale={0.8} pitchDeg={-16} isMuted={isContact} />
      <Rect x={18} width={162} {...bar} fill={isContact ? colors.primary : colors.accentSoft} />
      <Rect x={184} width={98} {...bar} fill={isContact ? colors.accentSoft : colors.primary} />
      <Label x={99} y={LABEL_Y} name="contact" isMuted={!isContact} />
      <Label x={233} y={LABEL_Y} name="flight" isMuted={isContact} />
    </>
  );
}

export function BounceDrawing({showsStep}: {showsStep: boolean}) {
  return (
    <>
      <Ground />
      <Path
        d="M30 72C58 72 62 46 90 46S122 72 150 72S182 46 210 46"
        {...ROUND_STROKE}
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <Path d="M30 46H90M30 72H150" {...GUIDE_STROKE} />
      <Runner x={222} y={52} />
      <Arrow from={[90, 49]} to={[90, 70]} isDoubleHeaded />
      <Label x={90} y={36} name="bounce" />
      {showsStep && (
        <>
          <Arrow from={[54, 112]} to={[30, 112]} />
          <Arrow from={[126, 112]} to={[150, 112]} />
          <Label x={90} y={LABEL_Y} name="step" />
        </>
      )}
    </>
  );
}

/** A wedge that opens to the right from `x` on the ground. */
function Angle({x, radius, angleDeg}: {x: number; radius: number; angleDeg: number}) {
  const angle = (angleDeg * Math.PI) / 180;
  const edge = `${x + radius * Math.cos(angle)} ${GROUND_Y - radius * Math.sin(angle)}`;
  const arc = `A${radius} ${radius} 0 0 0 ${edge}`;
  return (
    <>
      <Path d={`M${x} ${GROUND_Y}h${radius}${arc}Z`} fill={colors.accentSoft} />
      <Path
        d={`M${x + radius} ${GROUND_Y}${arc}`}
        {...ROUND_STROKE}
        stroke={colors.primary}
        strokeWidth={2.5}
      />
    </>
  );
}

export function PitchDrawing() {
  return (
    <G transform="translate(0 10)">
      <Ground />
      <Angle x={88} radius={146} angleDeg={18} />
      <Shoe x={82} y={GROUND_Y + 1} scale={2} pitchDeg={18} />
    </G>
  );
}

/** A left shoe from behind. */
export function RollDrawing() {
  return (
    <>
      <Ground />
      <Angle x={128} radius={100} angleDeg={14} />
      <G transform={`translate(124 ${GROUND_Y}) rotate(-14)`}>
        <Path d="M19 -50L18 -76H42L41 -50Z" fill={colors.accentSoft} />
        <Path
          d="M4 -12C2 -30 10 -44 15 -56Q30 -48 45 -56C50 -44 58 -30 56 -12Z"
          fill={colors.indigo}
        />
        <Path d="M30 -44V-26" {...ROUND_STROKE} stroke={colors.accent} strokeWidth={5} />
        <Rect
          y={-14}
          width={60}
          height={13}
          rx={5}
          fill={colors.surface}
          stroke={colors.indigo}
          strokeWidth={2}
        />
      </G>
      <Label x={124} y={112} name="outerEdge" />
    </>
  );
}

function SpringLeg({x, length, isMuted}: {x: number; length: number; isMuted?: boolean}) {
  const ankleY = GROUND_Y - 16;
  const coil = length / 12;
  const coils = `l8 ${-coil}${`l-16 ${-2 * coil}l16 ${-2 * coil}`.repeat(2)}l-16 ${-2 * coil}l8 ${-coil}`;
  return (
    <G opacity={isMuted ? 0.35 : 1}>
      <Path
        d={`M${x} ${ankleY}v-4${coils}v-4`}
        {...ROUND_STROKE}
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      <Circle cx={x} cy={ankleY - length - 18} r={11} fill={colors.indigo} />
      <Shoe x={x - 9} y={GROUND_Y} scale={0.75} />
    </G>
  );
}

export function StiffnessDrawing() {
  return (
    <G transform="translate(0 18)">
      <Ground />
      <SpringLeg x={54} length={50} isMuted />
      <SpringLeg x={140} length={26} />
      <SpringLeg x={226} length={50} isMuted />
      <Arrow from={[80, 10]} to={[116, 26]} />
      <Arrow from={[164, 26]} to={[200, 10]} />
    </G>
  );
}

export function SpeedLossDrawing() {
  return (
    <>
      <Ground />
      <Path d="M92 22H208" {...GUIDE_STROKE} />
      <Path
        d="M70 22H92C124 22 126 54 150 54S176 22 208 22H276"
        {...ROUND_STROKE}
        stroke={colors.accent}
        strokeWidth={3}
      />
      <Arrow from={[150, 24]} to={[150, 49]} />
      <Label x={22} y={26} name="speed" anchor="start" />
      <Shoe x={122} y={GROUND_Y} scale={0.9} />
      <Label x={150} y={LABEL_Y - 4} name="contact" isMuted />
    </>
  );
}

export function PowerDrawing({axes}: {axes: Axis[]}) {
  const getEmphasis = (axis: Axis) => ({isMuted: !axes.includes(axis)});
  return (
    <G transform="translate(0 6)">
      <Ground />
      <Runner x={84} y={56} />
      <Arrow from={[150, 54]} to={[150, 12]} {...getEmphasis('vertical')} />
      <Label x={162} y={22} name="up" anchor="start" {...getEmphasis('vertical')} />
      <Arrow from={[150, 54]} to={[214, 54]} {...getEmphasis('horizontal')} />
      <Label x={222} y={58} name="forward" anchor="start" {...getEmphasis('horizontal')} />
      <Arrow from={[150, 54]} to={[128, 80]} {...getEmphasis('lateral')} />
      <Label x={144} y={84} name="sideways" anchor="start" {...getEmphasis('lateral')} />
    </G>
  );
}

export function ImpactDrawing({axes}: {axes: Axis[]}) {
  const getEmphasis = (axis: Axis) => ({isMuted: !axes.includes(axis)});
  return (
    <G transform="translate(0 6)">
      <Ground />
      <Shoe x={176} y={GROUND_Y} scale={1.5} pitchDeg={14} />
      <Path
        d="M168 86l-9 -5M168 99l-8 6M180 100v8M192 99l8 6"
        {...ROUND_STROKE}
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <Arrow from={[140, 54]} to={[140, 12]} {...getEmphasis('vertical')} />
      <Label x={152} y={22} name="up" anchor="start" {...getEmphasis('vertical')} />
      <Arrow from={[140, 54]} to={[84, 54]} {...getEmphasis('horizontal')} />
      <Label x={76} y={58} name="braking" anchor="end" {...getEmphasis('horizontal')} />
      <Arrow from={[140, 54]} to={[118, 80]} {...getEmphasis('lateral')} />
      <Label x={108} y={84} name="sideways" anchor="end" {...getEmphasis('lateral')} />
    </G>
  );
}
