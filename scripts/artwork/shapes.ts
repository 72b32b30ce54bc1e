// Coordinates are those of an Android adaptive icon: a canvas of 108 units, of
// which a launcher shows the central 72 and never masks a central circle of 66.

export const CANVAS_SIZE = 108;

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

export const MOON: Circle = {x: 54, y: 51, radius: 19.5};
/** The part of the moon that is in shadow. */
const SHADOW: Circle = {x: 62.4, y: 44.4, radius: 16.6};

/** A waveform of rounded bars, which the crescent cradles. */
const WAVEFORM = {x: 63, y: 44.6, barWidth: 2.7, barSpacing: 4.9};
const BAR_HEIGHTS = [7, 15, 10.5, 5];

const formatPoint = (x: number, y: number) => `${x.toFixed(2)},${y.toFixed(2)}`;

/** Returns the path of `disc` minus `cutout`, whose outlines must intersect. */
function createCrescentPath(disc: Circle, cutout: Circle): string {
  const distance = Math.hypot(cutout.x - disc.x, cutout.y - disc.y);
  const direction = Math.atan2(cutout.y - disc.y, cutout.x - disc.x);
  const halfAngle = Math.acos(
    (disc.radius ** 2 + distance ** 2 - cutout.radius ** 2) /
      (2 * disc.radius * distance),
  );
  const [firstTip, secondTip] = [halfAngle, -halfAngle].map(angle =>
    formatPoint(
      disc.x + disc.radius * Math.cos(direction + angle),
      disc.y + disc.radius * Math.sin(direction + angle),
    ),
  );
  const isInnerArcLarge = disc.radius * Math.cos(halfAngle) > distance;
  return (
    `M${firstTip} A${disc.radius},${disc.radius} 0 1 1 ${secondTip} ` +
    `A${cutout.radius},${cutout.radius} 0 ${Number(isInnerArcLarge)} 0 ${firstTip} Z`
  );
}

function createBarPath(height: number, index: number): string {
  const {x, y, barWidth, barSpacing} = WAVEFORM;
  const radius = barWidth / 2;
  const centerX = x + (index - (BAR_HEIGHTS.length - 1) / 2) * barSpacing;
  const sideLength = (height - barWidth).toFixed(2);
  const capArc = `a${radius},${radius} 0 0 1`;
  return (
    `M${formatPoint(centerX - radius, y - height / 2 + radius)} ` +
    `${capArc} ${barWidth},0 v${sideLength} ${capArc} -${barWidth},0 Z`
  );
}

export const CRESCENT_PATH = createCrescentPath(MOON, SHADOW);
export const WAVEFORM_PATH = BAR_HEIGHTS.map(createBarPath).join(' ');
