import {
  CANVAS_SIZE,
  CRESCENT_PATH,
  MOON,
  WAVEFORM_PATH,
  type Circle,
} from './shapes';

/** A square region of the canvas. */
export interface Viewport {
  x: number;
  y: number;
  size: number;
}

export const FULL_VIEWPORT: Viewport = {x: 0, y: 0, size: CANVAS_SIZE};
export const ICON_VIEWPORT: Viewport = {x: 18, y: 18, size: 72};

export function createMoonViewport(size: number): Viewport {
  return {x: MOON.x - size / 2, y: MOON.y - size / 2, size};
}

const STARS: Circle[] = [
  {x: 27.5, y: 33, radius: 0.55},
  {x: 37, y: 25.5, radius: 0.35},
  {x: 72, y: 27, radius: 0.4},
  {x: 81.5, y: 35, radius: 0.6},
  {x: 83, y: 58, radius: 0.35},
  {x: 24.5, y: 56, radius: 0.35},
];

const HILLS = [
  {
    color: '#11627A',
    path: 'M0,80 C14,72 26,73 40,77.5 S70,81 84,74.5 S102,71 108,73',
  },
  {
    color: '#0A4A62',
    path: 'M0,76 C16,79 26,86 44,84.5 S72,77.5 88,81.5 S104,86 108,85',
  },
];

export const SKY_LAYER = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="18" x2="0" y2="82">
    <stop stop-color="#171C4A"/>
    <stop offset="0.5" stop-color="#173F6B"/>
    <stop offset="1" stop-color="#1D8494"/>
  </linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#sky)"/>
  ${STARS.map(({x, y, radius}) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#FFFFFF" opacity="0.7"/>`).join('')}
  ${HILLS.map(({color, path}) => `<path d="${path} V${CANVAS_SIZE} H0 Z" fill="${color}"/>`).join('')}`;

export const MOON_LAYER = `
  <linearGradient id="moonlight" x1="0" y1="0" x2="0.8" y2="1">
    <stop stop-color="#FFFDF4"/>
    <stop offset="0.55" stop-color="#FDF0D2"/>
    <stop offset="1" stop-color="#F8D9A2"/>
  </linearGradient>
  <filter id="glow" x="-100%" y="-100%" width="300%" height="300%">
    <feGaussianBlur stdDeviation="4.5"/>
  </filter>
  <path d="${CRESCENT_PATH}" fill="#DDF1FF" opacity="0.42" filter="url(#glow)"/>
  <path d="${CRESCENT_PATH}" fill="url(#moonlight)" stroke="url(#moonlight)" stroke-width="0.9" stroke-linejoin="round"/>
  <path d="${WAVEFORM_PATH}" fill="#B9F0DC"/>`;

export function createSvg(layers: string[], {x, y, size}: Viewport): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${size} ${size}">${layers.join('')}</svg>`;
}

/** The moon and the waveform as a white Android vector drawable, which the system tints. */
export function createSilhouette(sizeDp: number, {x, y, size}: Viewport) {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by \`npm run generate:artwork\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
    <group android:translateX="${-x}" android:translateY="${-y}">
        <path android:fillColor="#FFFFFF" android:pathData="${CRESCENT_PATH}" />
        <path android:fillColor="#FFFFFF" android:pathData="${WAVEFORM_PATH}" />
    </group>
</vector>
`;
}
