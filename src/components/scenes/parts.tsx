import {range} from 'lodash-es';
import {useId} from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

// The parts that every scene is built from. Coordinates are in the scene's viewBox.

/** Returns a value from 0 to 1 that depends only on `seed`, so scenes never change between renders. */
function getPseudoRandom(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

export interface GradientProps {
  colors: string[];
  /** One for each colour; all 1 by default. */
  opacities?: number[];
}

function VerticalGradient({
  id,
  colors,
  opacities,
}: GradientProps & {id: string}) {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        {colors.map((color, index) => (
          <Stop
            key={index}
            offset={index / Math.max(1, colors.length - 1)}
            stopColor={color}
            stopOpacity={opacities?.[index] ?? 1}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
}

export function GradientRect({
  y = 0,
  width,
  height,
  ...gradient
}: GradientProps & {y?: number; width: number; height: number}) {
  const id = useId();
  return (
    <>
      <VerticalGradient id={id} {...gradient} />
      <Rect y={y} width={width} height={height} fill={`url(#${id})`} />
    </>
  );
}

export function Glow({
  x,
  y,
  radius,
  color,
  opacity,
}: {
  x: number;
  y: number;
  radius: number;
  color: string;
  opacity: number;
}) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={0.75} stopColor={color} stopOpacity={opacity * 0.08} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

const STAR_LAYERS = [
  {share: 0.55, radius: 0.5, opacity: 0.35},
  {share: 0.33, radius: 0.75, opacity: 0.5},
  {share: 0.12, radius: 1.15, opacity: 0.7},
];

interface StarsProps {
  width: number;
  height: number;
  count: number;
  seed: number;
  scale?: number;
}

/** Thins out towards the horizon. Each brightness is one path, to keep the node count low. */
export function Stars({width, height, count, seed, scale = 1}: StarsProps) {
  return STAR_LAYERS.map(({share, radius, opacity}, layerIndex) => {
    const dots = range(Math.round(count * share)).map(starIndex => {
      const starSeed = seed * 31 + layerIndex * 997 + starIndex * 2;
      const x = getPseudoRandom(starSeed) * width;
      const y = getPseudoRandom(starSeed + 1) ** 1.4 * height;
      return `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`;
    });
    return (
      <Path
        key={layerIndex}
        d={dots.join('')}
        stroke="#FFFFFF"
        strokeOpacity={opacity}
        strokeWidth={2 * radius * scale}
        strokeLinecap="round"
      />
    );
  });
}

interface RidgeProps extends GradientProps {
  width: number;
  /** The mean height of the crest, and the bottom of the filled area. */
  y: number;
  bottom: number;
  amplitude: number;
  seed: number;
  hillCount?: number;
}

const RIDGE_SEGMENT_COUNT = 96;

export function Ridge({
  width,
  y,
  bottom,
  amplitude,
  seed,
  hillCount = 1,
  ...gradient
}: RidgeProps) {
  const id = useId();
  const crest = range(RIDGE_SEGMENT_COUNT + 1).map(index => {
    const position = index / RIDGE_SEGMENT_COUNT;
    const angle = 2 * Math.PI * hillCount * position + seed;
    const height = 0.7 * Math.sin(angle) + 0.3 * Math.sin(angle * 2.3);
    return `L${(position * width).toFixed(1)} ${(y - amplitude * height).toFixed(2)}`;
  });
  return (
    <>
      <VerticalGradient id={id} {...gradient} />
      <Path
        d={`M0 ${bottom}${crest.join('')}V${bottom}Z`}
        fill={`url(#${id})`}
      />
    </>
  );
}

export function Cloud({
  x,
  y,
  scale,
  color,
}: {
  x: number;
  y: number;
  scale: number;
  color: string;
}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Circle r={11} />
      <Circle cx={15} cy={-7} r={15} />
      <Circle cx={33} cy={-1} r={12} />
      <Rect x={-20} width={76} height={13} rx={6.5} />
    </G>
  );
}

interface PinesProps {
  x: number;
  /** The ground line. */
  y: number;
  count: number;
  height: number;
  color: string;
}

export function Pines({x, y, count, height, color}: PinesProps) {
  const trees = range(count).flatMap(index => {
    const treeX =
      x + (index + getPseudoRandom(x + index) * 0.6) * height * 0.27;
    const treeHeight = height * (0.55 + 0.45 * getPseudoRandom(x * 3 + index));
    // Three overlapping tiers, each wider than the one above.
    return [0, 1, 2].map(tier => {
      const halfWidth = treeHeight * (0.11 + 0.055 * tier);
      const top = y - treeHeight * (1 - 0.22 * tier);
      const tierHeight = treeHeight * (0.4 + 0.08 * tier);
      return `M${treeX} ${top}l${halfWidth} ${tierHeight}h${-2 * halfWidth}Z`;
    });
  });
  return <Path d={trees.join('')} fill={color} />;
}
