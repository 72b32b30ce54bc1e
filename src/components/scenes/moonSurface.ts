import {memoize, range} from 'lodash-es';

// The moon's near side as SVG paths, in orthographic projection with north up.

/** The drawing's own radius; paths at unit size lose precision on Android. */
export const MOON_RADIUS = 100;

/** Selenographic degrees. East is positive, and is on the right. */
type Feature = [latitude: number, longitude: number, radius: number];

/** An irregular mare is several overlapping features. */
// prettier-ignore
const MARIA: Feature[] = [
  [34, -17, 15], [44, -32, 4], [24, -28, 9], [26, -2, 4], // Imbrium
  [27, 18, 10], [37, 31, 2], [17, 23, 5], // Serenitatis
  [8, 29, 10], [11, 38, 6], [-3, 27, 3.5], [3, 43, 4], // Tranquillitatis
  [17, 59, 7.5], // Crisium
  [-3, 51, 8], [-13, 52, 5.5], // Fecunditatis
  [-15, 34, 4.5], [-9, 30, 1.5], // Nectaris
  [13, 3, 3.5], [10, -8, 4.5], [3, -2, 2], [4, -12, 4], // Vaporum and Aestuum
  [7, -29, 10], [-1, -19, 7], [-9, -24, 8], // Insularum and Cognitum
  [-21, -16, 8.5], [-12, -14, 6], [-20, -27, 5], // Nubium
  [-24, -39, 6], [-14, -37, 4], // Humorum
  [18, -56, 16], [35, -55, 11], [2, -50, 12], // Oceanus Procellarum
  [-4, -37, 9], [18, -39, 11], [47, -54, 6],
  [54, -45, 3], [57, -34, 2.5], [59, -23, 3], [59, -12, 2.5], // Frigoris
  [58, -2, 2], [57, 7, 3], [57, 17, 2.5], [56, 27, 3], [53, 36, 1.5],
];

// prettier-ignore
const CRATERS: Feature[] = [
  [-43, -11, 2], [10, -20, 2], [8, -38, 1], [52, -9, 2], [30, -4, 1.6],
  [-58, -14, 4], [-50, -22, 2.6], [-50, -6, 2.7], [-44, -55, 3.6], [-41, 6, 2.2],
  [-42, 14, 1.9], [-33, 1, 2.2], [-25, -2, 1.9], [-18, -2, 1.6], [-9, -2, 2.6],
  [-11, 5, 2], [-11, 26, 1.8], [-18, 23, 1.6], [-30, 32, 1.5], [-45, 41, 2.9],
  [-25, 60, 2.9], [-9, 61, 2.2], [-55, 27, 1.6], [-33, 21, 1.2], [-24, 13, 1.1],
  [-18, -40, 1.8], [-34, -31, 1.1], [-68, 12, 2], [32, 30, 1.6], [47, 44, 1.5],
  [50, 17, 1.5], [44, 16, 1.1], [15, -11, 1.1], [24, -47, 1], [34, 1, 1],
];

/** Young craters, with the length of their bright rays as the radius. */
const RAY_SYSTEMS: Feature[] = [
  [-43, -11, 34], // Tycho
  [10, -20, 13], // Copernicus
  [8, -38, 8], // Kepler
  [24, -47, 4], // Aristarchus
  [16, 47, 5], // Proclus
];

const SHORE_WIDTH_DEGREES = 6;
const CRATER_POINT_COUNT = 8;
const RAY_COUNT = 13;
const RADIANS_PER_DEGREE = Math.PI / 180;

type Point = [x: number, y: number];

const formatPoint = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Projects the point `distance` degrees from the feature's centre, `bearing` radians from north. */
function projectPoint(
  [latitude, longitude]: Feature,
  bearing: number,
  distance: number,
): Point {
  const phi = latitude * RADIANS_PER_DEGREE;
  const lambda = longitude * RADIANS_PER_DEGREE;
  const radial = Math.cos(distance * RADIANS_PER_DEGREE);
  const north = Math.sin(distance * RADIANS_PER_DEGREE) * Math.cos(bearing);
  const east = Math.sin(distance * RADIANS_PER_DEGREE) * Math.sin(bearing);
  const equatorial = radial * Math.cos(phi) - north * Math.sin(phi);
  return [
    MOON_RADIUS * (equatorial * Math.sin(lambda) + east * Math.cos(lambda)),
    -MOON_RADIUS * (radial * Math.sin(phi) + north * Math.cos(phi)),
  ];
}

/** A smooth outline around the feature, whose `radius` varies by the fraction `roughness`. */
function createOutline(
  feature: Feature,
  radius: number,
  roughness: number,
  pointCount: number,
) {
  const [latitude, longitude] = feature;
  const seed = latitude * 7 + longitude;
  const points = range(pointCount).map(index => {
    const bearing = (2 * Math.PI * index) / pointCount;
    const variation =
      0.5 * Math.sin(3 * bearing + seed) +
      0.5 * Math.sin(index ** 2 + seed + radius * 1.7);
    return projectPoint(feature, bearing, radius * (1 + roughness * variation));
  });
  const getMidpoint = (index: number) => {
    const [startX, startY] = points[index];
    const [endX, endY] = points[(index + 1) % points.length];
    return formatPoint([(startX + endX) / 2, (startY + endY) / 2]);
  };
  const curves = points.map(
    (point, index) => `Q${formatPoint(point)} ${getMidpoint(index)}`,
  );
  return `M${getMidpoint(points.length - 1)}${curves.join('')}Z`;
}

function createRays(feature: Feature, scale: number): string {
  const [latitude, , radius] = feature;
  const points = range(RAY_COUNT).flatMap(index => {
    const variation = Math.sin(index ** 2 + latitude);
    const bearing = (2 * Math.PI * (index + 0.3 * variation)) / RAY_COUNT;
    return [
      projectPoint(feature, bearing, radius * scale * (0.7 + 0.3 * variation)),
      projectPoint(feature, bearing + Math.PI / RAY_COUNT, radius * 0.16),
    ];
  });
  return `M${points.map(formatPoint).join('L')}Z`;
}

interface MariaDetail {
  layerCount: number;
  pointCount: number;
}

/** Nested paths, which give soft shores when each is translucent. Cached by the argument's identity. */
export const getMariaPaths = memoize(({layerCount, pointCount}: MariaDetail) =>
  range(layerCount).map(layerIndex => {
    const depth = (layerIndex + 0.5) / layerCount;
    const margin = SHORE_WIDTH_DEGREES * (0.75 - depth);
    return MARIA.map(mare =>
      createOutline(mare, mare[2] + margin, 0.24, pointCount),
    ).join('');
  }),
);

export const getCraterPath = memoize((scale: number) =>
  CRATERS.map(crater =>
    createOutline(crater, crater[2] * scale, 0.04, CRATER_POINT_COUNT),
  ).join(''),
);

export const getRayPath = memoize((scale: number) =>
  RAY_SYSTEMS.map(crater => createRays(crater, scale)).join(''),
);
