import {clamp, range} from 'lodash-es';
import {useId} from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {SYNODIC_MONTH_DAYS} from '../../domain/moonPhase';
import {
  getCraterPath,
  getMariaPaths,
  getRayPath,
  MOON_RADIUS,
} from './moonSurface';

export interface MoonProps {
  x: number;
  y: number;
  radius: number;
  ageDays: number;
  /** True south of the equator. */
  isMirrored?: boolean;
  color?: string;
  mariaColor?: string;
  /** Makes the unlit part opaque, so that it hides the stars and glow behind it. */
  shadowColor?: string;
  /** How visible the unlit part is, from 0 to 1. */
  earthshine?: number;
}

// Soft edges are stacks of translucent paths, because SVG blur is slow on phones.
const HIGH_DETAIL = {
  lightLayerCount: 20,
  maria: {layerCount: 9, pointCount: 14},
};
const LOW_DETAIL = {lightLayerCount: 5, maria: {layerCount: 3, pointCount: 7}};
const MIN_DETAILED_RADIUS = 50;

/** The combined opacity of the maria layers. */
const MARIA_OPACITY = 0.26;
const RAY_SCALES = [1, 0.7, 0.45];

/** Sun elevations, in radians, between which the surface goes from dark to fully lit. */
const DAWN_ELEVATION = -0.05;
const DAYLIGHT_ELEVATION = 0.22;

/**
 * The area where the sun is above `elevation`, for a moon that is lit from the
 * right. `elongation` runs from 0 at New Moon to π at Full Moon.
 */
function getLitPath(elongation: number, elevation: number): string {
  // The soft edge narrows to nothing as the terminator reaches the limb.
  const angle = elongation - elevation * Math.sin(elongation) ** 0.7;
  const terminatorX = Math.cos(clamp(angle, 0, Math.PI)) * MOON_RADIUS;
  const terminatorRadius = Math.max(0.01, Math.abs(terminatorX)).toFixed(2);
  return (
    `M0 ${-MOON_RADIUS}A${MOON_RADIUS} ${MOON_RADIUS} 0 0 1 0 ${MOON_RADIUS}` +
    `A${terminatorRadius} ${MOON_RADIUS} 0 0 ${terminatorX > 0 ? 0 : 1} 0 ${-MOON_RADIUS}Z`
  );
}

interface SunlightProps {
  elongation: number;
  color: string;
  transform: string;
}

/** Each layer adds an equal step of light, and the steps are closest at the terminator. */
function Sunlight({
  elongation,
  color,
  transform,
  layerCount,
}: SunlightProps & {layerCount: number}) {
  return (
    <G transform={transform} fill={color}>
      {range(layerCount).map(index => {
        const progress = (index / (layerCount - 1)) ** 1.8;
        const elevation =
          DAWN_ELEVATION + progress * (DAYLIGHT_ELEVATION - DAWN_ELEVATION);
        return (
          <Path
            key={index}
            d={getLitPath(elongation, elevation)}
            fillOpacity={1 / (layerCount - index)}
          />
        );
      })}
    </G>
  );
}

/** Craters and their rays, whose highlights appear only in sunlight. */
function Craters({
  elongation,
  color,
  transform,
  mariaColor,
}: SunlightProps & {mariaColor: string}) {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={getLitPath(elongation, 0.06)} transform={transform} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} fill={color}>
        {RAY_SCALES.map(scale => (
          <Path key={scale} d={getRayPath(scale)} fillOpacity={0.13} />
        ))}
        <Path d={getCraterPath(1.35)} fillOpacity={0.2} />
      </G>
      <G fill={mariaColor}>
        <Path d={getCraterPath(1)} fillOpacity={0.06} />
        <Path d={getCraterPath(0.8)} fillOpacity={0.06} />
      </G>
    </>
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
  shadowColor,
  earthshine = 0.12,
}: MoonProps) {
  const limbId = useId();
  const isDetailed = radius >= MIN_DETAILED_RADIUS;
  const {lightLayerCount, maria} = isDetailed ? HIGH_DETAIL : LOW_DETAIL;
  const phaseAngle = (2 * Math.PI * ageDays) / SYNODIC_MONTH_DAYS;
  const isWaxing = Math.sin(phaseAngle) >= 0;
  const sunlight = {
    elongation: Math.acos(Math.cos(phaseAngle)),
    color,
    transform: `scale(${isWaxing ? 1 : -1} 1)`,
  };
  const scale = radius / MOON_RADIUS;
  return (
    <G
      transform={`translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})`}>
      <Defs>
        <RadialGradient id={limbId}>
          <Stop offset={0.6} stopColor={mariaColor} stopOpacity={0.04} />
          <Stop offset={0.9} stopColor={mariaColor} stopOpacity={0.1} />
          <Stop offset={1} stopColor={mariaColor} stopOpacity={0.04} />
        </RadialGradient>
      </Defs>
      {shadowColor !== undefined && (
        <Circle r={MOON_RADIUS} fill={shadowColor} />
      )}
      <Circle r={MOON_RADIUS} fill={color} fillOpacity={earthshine} />
      <Sunlight {...sunlight} layerCount={lightLayerCount} />
      <Circle r={MOON_RADIUS} fill={`url(#${limbId})`} />
      <G
        fill={mariaColor}
        fillOpacity={1 - (1 - MARIA_OPACITY) ** (1 / maria.layerCount)}>
        {getMariaPaths(maria).map((path, index) => (
          <Path key={index} d={path} />
        ))}
      </G>
      {isDetailed && <Craters {...sunlight} mariaColor={mariaColor} />}
    </G>
  );
}
