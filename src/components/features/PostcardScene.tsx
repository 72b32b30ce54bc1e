import {useId} from 'react';
import {Circle, Defs, G, RadialGradient, Stop} from 'react-native-svg';
import {isSouthernHemisphere} from '../../domain/coordinates';
import type {PostcardContent} from '../../domain/postcard';
import {Moon} from '../scenes/Moon';
import {Glow, GradientRect, Pines, Ridge, Stars} from '../scenes/parts';

// The parts of a postcard's picture. Its colours are the same in both themes.

export const POSTCARD_BACKGROUND = '#141B45';

type MoonFields = Pick<
  PostcardContent,
  'ageDays' | 'illumination' | 'lat' | 'lon'
>;

interface Disc {
  x: number;
  y: number;
  radius: number;
}

/** Distances are in moon radii, so the brightest stop lies on the limb. */
const RIM_EXTENT = 1.6;
const RIM_STOPS = [
  {distance: 0.7, opacity: 0},
  {distance: 0.9, opacity: 0.05},
  {distance: 0.98, opacity: 0.16},
  {distance: 1, opacity: 0.9},
  {distance: 1.025, opacity: 0.5},
  {distance: 1.1, opacity: 0.26},
  {distance: 1.28, opacity: 0.08},
  {distance: RIM_EXTENT, opacity: 0},
];

function RimLight({x, y, radius, opacity}: Disc & {opacity: number}) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {RIM_STOPS.map(stop => (
            <Stop
              key={stop.distance}
              offset={stop.distance / RIM_EXTENT}
              stopColor="#CFE0FF"
              stopOpacity={stop.opacity * opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius * RIM_EXTENT} fill={`url(#${id})`} />
    </>
  );
}

/** As the moon wanes, its glow gives way to a cool rim and stronger earthshine. */
export function PostcardMoon({
  moon,
  radius,
  ...center
}: Disc & {moon: MoonFields}) {
  const darkness = (1 - moon.illumination) ** 4;
  return (
    <>
      <Glow
        {...center}
        radius={radius * 2.3}
        color="#C9D6FF"
        opacity={0.7 * moon.illumination}
      />
      <Glow
        {...center}
        radius={radius * 2.4}
        color="#7C9CFF"
        opacity={0.25 + 0.6 * darkness}
      />
      <Moon
        {...center}
        radius={radius}
        ageDays={moon.ageDays}
        isMirrored={isSouthernHemisphere(moon)}
        mariaColor="#141F48"
        shadowColor="#0F1B55"
        earthshine={0.08 + 0.09 * darkness}
      />
      <RimLight {...center} radius={radius} opacity={darkness ** 4} />
    </>
  );
}

interface PostcardSkyProps {
  content: PostcardContent;
  width: number;
  height: number;
}

/** Each birth date has its own stars, and a darker moon shows more of them. */
export function PostcardSky({content, width, height}: PostcardSkyProps) {
  const starCount = (width * height) / (650 + 700 * content.illumination);
  return (
    <>
      <GradientRect
        width={width}
        height={height}
        colors={['#0A0E2A', POSTCARD_BACKGROUND, '#222E66', '#3A5788']}
      />
      <Stars
        width={width}
        height={height * 0.56}
        count={starCount}
        seed={Number(content.birthDate.replace(/-/g, '')) % 9973}
      />
    </>
  );
}

/** Hills and pines along the bottom of a scene of `width` by `height`. */
export function PostcardLandscape({
  width,
  height,
}: Omit<PostcardSkyProps, 'content'>) {
  const ground = {width, bottom: height};
  return (
    <>
      <G transform={`translate(${width / 2} ${height - 34}) scale(4 1)`}>
        <Glow x={0} y={0} radius={62} color="#F5B9A6" opacity={0.55} />
      </G>
      <Ridge
        {...ground}
        y={height - 46}
        amplitude={8}
        seed={0.9}
        hillCount={1.3}
        colors={['#33477F', '#2A3B70']}
      />
      <Ridge
        {...ground}
        y={height - 31}
        amplitude={6}
        seed={3.9}
        colors={['#1F2F61', '#182652']}
      />
      <Ridge
        {...ground}
        y={height - 14}
        amplitude={4}
        seed={1.4}
        colors={['#0D1636', '#0D1636']}
      />
      <Pines x={6} y={height - 12} count={5} height={50} color="#0D1636" />
      <Pines
        x={width - 54}
        y={height - 12}
        count={5}
        height={42}
        color="#0D1636"
      />
    </>
  );
}
