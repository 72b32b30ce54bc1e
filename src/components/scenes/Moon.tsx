import {clamp} from 'lodash-es';
import {useId} from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {SYNODIC_MONTH_DAYS} from '../../domain/moonPhase';

export interface MoonProps {
  x: number;
  y: number;
  radius: number;
  ageDays: number;
  /** True south of the equator. */
  isMirrored?: boolean;
  color?: string;
  mariaColor?: string;
  /** How visible the unlit part is, from 0 to 1. */
  earthshine?: number;
}

/** The drawing's own radius; paths at unit size lose precision on Android. */
const RADIUS = 100;

/** The near side's maria, as [x, y, radiusX, radiusY]. */
const MARIA = [
  [-28, -48, 36, 31], // Imbrium
  [-66, -14, 30, 46], // Oceanus Procellarum
  [-42, 4, 30, 28], // Cognitum and Insularum
  [20, -42, 24, 24], // Serenitatis
  [42, -13, 27, 25], // Tranquillitatis
  [76, -29, 15, 17], // Crisium
  [68, 13, 17, 25], // Fecunditatis
  [48, 27, 13, 15], // Nectaris
  [-22, 36, 26, 21], // Nubium
  [-55, 41, 15, 15], // Humorum
  [2, -20, 17, 14], // Vaporum
  [-4, -80, 42, 9], // Frigoris
];

/** Bright craters, as [x, y, radius]: Tycho, Copernicus and Kepler. */
const CRATERS = [
  [-13, 69, 11],
  [-33, -17, 8],
  [-59, -13, 5],
];

/** Stacked translucent copies of the lit area soften the terminator. */
const TERMINATOR_LAYERS = [
  {offset: -0.06, opacity: 0.12},
  {offset: -0.03, opacity: 0.25},
  {offset: 0, opacity: 0.4},
  {offset: 0.03, opacity: 0.6},
  {offset: 0.06, opacity: 1},
];

/** `terminatorX` runs from 1 at New Moon to -1 at Full Moon. */
function getLitPath(terminatorX: number, isWaxing: boolean): string {
  const isCrescent = terminatorX > 0;
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isCrescent === isWaxing ? 0 : 1;
  const terminatorRadius = Math.max(0.01, Math.abs(terminatorX) * RADIUS);
  return (
    `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}` +
    `A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}Z`
  );
}

/** The moon with its true terminator for `ageDays`, to be placed in an `Svg`. */
export function Moon({
  x,
  y,
  radius,
  ageDays,
  isMirrored,
  color = '#FDF3DC',
  mariaColor = '#4A4C74',
  earthshine = 0.12,
}: MoonProps) {
  const id = useId();
  const phaseAngle = (2 * Math.PI * ageDays) / SYNODIC_MONTH_DAYS;
  const terminatorX = Math.cos(phaseAngle);
  // The soft edge narrows as the terminator nears the limb.
  const softness = Math.abs(Math.sin(phaseAngle));
  const scale = radius / RADIUS;
  return (
    <G
      transform={`translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})`}>
      <Defs>
        <RadialGradient id={`${id}mare`}>
          <Stop offset={0.45} stopColor={mariaColor} stopOpacity={0.27} />
          <Stop offset={1} stopColor={mariaColor} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}limb`}>
          <Stop offset={0.65} stopColor={mariaColor} stopOpacity={0} />
          <Stop offset={1} stopColor={mariaColor} stopOpacity={0.18} />
        </RadialGradient>
        <ClipPath id={`${id}disc`}>
          <Circle r={RADIUS} />
        </ClipPath>
      </Defs>
      <Circle r={RADIUS} fill={color} fillOpacity={earthshine} />
      {TERMINATOR_LAYERS.map(({offset, opacity}) => (
        <Path
          key={offset}
          d={getLitPath(
            clamp(terminatorX + offset * softness, -1, 1),
            phaseAngle < Math.PI,
          )}
          fill={color}
          fillOpacity={opacity}
        />
      ))}
      <G clipPath={`url(#${id}disc)`}>
        {MARIA.map(([cx, cy, rx, ry]) => (
          <Ellipse
            key={cx}
            cx={cx}
            cy={cy}
            rx={rx}
            ry={ry}
            fill={`url(#${id}mare)`}
          />
        ))}
        {CRATERS.map(([cx, cy, craterRadius]) => (
          <Circle
            key={cx}
            cx={cx}
            cy={cy}
            r={craterRadius / 2}
            fill={color}
            fillOpacity={0.06}
          />
        ))}
      </G>
      <Circle r={RADIUS} fill={`url(#${id}limb)`} />
    </G>
  );
}
