import {range} from 'lodash-es';
import type {ComponentType} from 'react';
import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import type {CategoryId} from '../../domain/catalogue';
import {NIGHT_THEME} from '../../theme/themes';
import {Moon} from './Moon';
import {Cloud, Glow, GradientRect, Ridge, Stars} from './parts';

export const SCENE_WIDTH = 170;
export const SCENE_HEIGHT = 150;

const SKY = {width: SCENE_WIDTH, height: SCENE_HEIGHT};
const GROUND = {width: SCENE_WIDTH, bottom: SCENE_HEIGHT};
const STARS = {width: SCENE_WIDTH, height: 70, count: 26, scale: 0.6};

function CustomMixerScene() {
  const centers = [
    [70, 42],
    [100, 42],
    [85, 66],
  ];
  return (
    <>
      <GradientRect {...SKY} colors={['#2A2763', '#1B4070']} />
      <Stars {...STARS} seed={1} />
      {centers.map(([x, y], index) => (
        <G key={x}>
          <Glow
            x={x}
            y={y}
            radius={46}
            color={NIGHT_THEME.slots[index]}
            opacity={0.26}
          />
          <Circle
            cx={x}
            cy={y}
            r={23}
            fill="none"
            stroke={NIGHT_THEME.slots[index]}
            strokeWidth={2}
          />
        </G>
      ))}
    </>
  );
}

function RelaxSleepScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#141C4A', '#2F5596', '#6FA0C9']} />
      <Stars {...STARS} seed={2} />
      <Glow x={120} y={42} radius={42} color="#FDF3DC" opacity={0.45} />
      <Moon x={120} y={42} radius={13} ageDays={14.77} />
      <Ridge
        {...GROUND}
        y={74}
        amplitude={5}
        seed={2.4}
        colors={['#1D3566', '#1D3566']}
      />
      <GradientRect
        y={82}
        width={SCENE_WIDTH}
        height={68}
        colors={['#2C5A92', '#0F2450']}
      />
      {[9, 18, 14, 22].map((width, index) => (
        <Rect
          key={index}
          x={120 - width / 2 + (index % 2) * 2}
          y={84.5 + index * 3.4}
          width={width}
          height={1}
          rx={0.5}
          fill="#FDF3DC"
          opacity={0.65 - index * 0.15}
        />
      ))}
    </>
  );
}

function KidsZoneScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#43357F', '#9A6DB5', '#F3B5C1']} />
      <Stars {...STARS} seed={3} />
      <Glow x={66} y={44} radius={50} color="#FFF0C9" opacity={0.35} />
      <Moon
        x={62}
        y={44}
        radius={17}
        ageDays={4.8}
        color="#FFF0C9"
        mariaColor="#9A6DB5"
        earthshine={0.08}
      />
      <Cloud x={110} y={58} scale={0.62} color="#D7B1DF" />
      <Cloud x={8} y={92} scale={1.1} color="#BD90CB" />
      <Cloud x={114} y={98} scale={1.3} color="#AD81C3" />
      <Ridge
        {...GROUND}
        y={104}
        amplitude={3}
        seed={1}
        colors={['#7B569F', '#4E3880']}
      />
    </>
  );
}

/** A ringing wave that dies away from left to right. */
function getWavePath(waveIndex: number): string {
  const points = range(0, SCENE_WIDTH + 2, 2).map(x => {
    const amplitude = (22 - waveIndex * 4.5) * Math.exp(-x / 62);
    return `${x} ${(56 + amplitude * Math.sin(x / 8.6 + waveIndex * 0.65)).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

function TinnitusReliefScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#472A5E', '#B5638A', '#F2A99A']} />
      <Glow x={120} y={54} radius={70} color="#FFD9C2" opacity={0.55} />
      {range(4).map(index => (
        <Path
          key={index}
          d={getWavePath(index)}
          fill="none"
          stroke="#FFE9DF"
          strokeWidth={1.2}
          opacity={0.9 - index * 0.2}
        />
      ))}
      <Ridge
        {...GROUND}
        y={92}
        amplitude={4}
        seed={2}
        colors={['#8E527C', '#5A3668']}
      />
      <Ridge
        {...GROUND}
        y={110}
        amplitude={3}
        seed={4}
        colors={['#43295A', '#43295A']}
      />
    </>
  );
}

function FocusStudyScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#23406B', '#C9825F', '#FFD39A']} />
      <Glow x={66} y={64} radius={70} color="#FFE3AE" opacity={0.8} />
      <Circle cx={66} cy={64} r={14} fill="#FFEFCB" />
      <Path d="M44 106 100 44l16 17 12-10 46 42v57H44z" fill="#85566A" />
      <Path d="M100 44l16 17 12-10 46 42v20H122L104 72z" fill="#664562" />
      <Ridge
        {...GROUND}
        y={92}
        amplitude={6}
        seed={2.6}
        colors={['#5A3F63', '#3A2C52']}
      />
      <Ridge
        {...GROUND}
        y={113}
        amplitude={4}
        seed={3}
        colors={['#2B2445', '#2B2445']}
      />
    </>
  );
}

/** From the bottom of the stack, as [y, radiusX, radiusY, colour]. */
const STONES = [
  [81, 24, 9, '#163F42'],
  [66.5, 17, 7, '#1D4E50'],
  [55, 11.5, 5.6, '#265E5D'],
  [46, 6.5, 4, '#31706B'],
] as const;

function ZenMindfulnessScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#174A52', '#4E9A8A', '#BFE0BE']} />
      <Glow x={116} y={44} radius={66} color="#F3FFD9" opacity={0.5} />
      <Ridge
        {...GROUND}
        y={70}
        amplitude={6}
        seed={2.8}
        colors={['#3A7F77', '#3A7F77']}
      />
      <GradientRect
        y={82}
        width={SCENE_WIDTH}
        height={68}
        colors={['#3E8A7F', '#10403F']}
      />
      {[32, 44, 58].map((radius, index) => (
        <Ellipse
          key={radius}
          cx={114}
          cy={89}
          rx={radius}
          ry={radius * 0.11}
          fill="none"
          stroke="#D9F5E2"
          strokeWidth={0.6}
          opacity={0.45 - index * 0.13}
        />
      ))}
      {STONES.map(([y, radiusX, radiusY, color]) => (
        <Ellipse
          key={y}
          cx={114}
          cy={y}
          rx={radiusX}
          ry={radiusY}
          fill={color}
        />
      ))}
    </>
  );
}

function TravelModeScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#1B2F66', '#4F7CC0', '#F5C9A8']} />
      <Stars {...STARS} height={45} count={16} seed={6} />
      <Path
        d="M14 73Q70 66 108 46l.7 1.4Q70 67 14 73z"
        fill="#FFFFFF"
        opacity={0.6}
      />
      <Path
        transform="translate(119 40.5) rotate(62)"
        d="M0-11c1.4 0 1.8 2 1.8 3.6v3.6L11 2v2.2L1.8 1.6 1.4 7l2.8 2v1.6L0 9.6l-4.2 1V9l2.8-2-.4-5.4L-11 4.2V2l9.2-5.8v-3.6C-1.8-9-1.4-11 0-11z"
        fill="#FFFFFF"
      />
      <Cloud x={122} y={86} scale={1} color="#BFC0E4" />
      <Cloud x={18} y={96} scale={1.2} color="#9AA5D9" />
      <Cloud x={82} y={108} scale={1.5} color="#7787C6" />
      <Ridge
        {...GROUND}
        y={108}
        amplitude={2.5}
        seed={3}
        colors={['#4C5EA3', '#2B3A7A']}
      />
    </>
  );
}

function PetCalmingScene() {
  return (
    <>
      <GradientRect {...SKY} colors={['#2C2350', '#7A4A6B', '#E39B6B']} />
      <Stars {...STARS} height={55} count={18} seed={7} />
      <Glow x={118} y={56} radius={64} color="#FFDCA3" opacity={0.6} />
      <Circle cx={118} cy={56} r={27} fill="#FFE4B5" />
      <Ridge
        {...GROUND}
        y={87}
        amplitude={3}
        seed={2.5}
        colors={['#5A3655', '#5A3655']}
      />
      <Path
        d="M104 96c-3-14 1-27 8-32-4-4-4-9-3-13l-1-10 8 5q3-1 6 0l8-5-1 10c1 5 0 9-3 13 7 6 9 20 6 32z"
        fill="#281B38"
      />
      <Path
        d="M130 91c14 1 17-9 13-17"
        fill="none"
        stroke="#281B38"
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Ridge
        {...GROUND}
        y={93}
        amplitude={1.2}
        seed={3}
        colors={['#281B38', '#281B38']}
      />
    </>
  );
}

export const CATEGORY_SCENES: Record<CategoryId, ComponentType> = {
  customMixer: CustomMixerScene,
  relaxSleep: RelaxSleepScene,
  kidsZone: KidsZoneScene,
  tinnitusRelief: TinnitusReliefScene,
  focusStudy: FocusStudyScene,
  zenMindfulness: ZenMindfulnessScene,
  travelMode: TravelModeScene,
  petCalming: PetCalmingScene,
};
