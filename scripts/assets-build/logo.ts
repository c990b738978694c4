export interface LogoOptions {
  /** The share of the canvas that the 100-unit drawing fills. */
  readonly scale: number;
  readonly lineColor: string;
  readonly stationColor: string;
  /** Transparent when absent. */
  readonly backgroundColor?: string;
}

/** A musician's triangle: open at the lower left, where the line ends at its station. */
const TRIANGLE_PATH =
  'M 21 82 L 81 82 A 10 10 0 0 0 89.66 67 L 58.66 13.3 A 10 10 0 0 0 41.34 13.3 L 17 55.5';
const LINE_WIDTH = 10.5;
const STATION = { x: 21, y: 82, outerRadius: 12.5, innerRadius: 5.5 };
const STATION_GAP = 2.5;

/** Draws the logo: a rounded triangle as a rail line, with a station dot. */
export function drawLogo({ scale, lineColor, stationColor, backgroundColor }: LogoOptions): string {
  const size = 100 / scale;
  const origin = 50 - size / 2;
  const canvas = `x="${origin}" y="${origin}" width="${size}" height="${size}"`;
  const stationCenter = `cx="${STATION.x}" cy="${STATION.y}"`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">
    <mask id="station-gap" maskUnits="userSpaceOnUse" ${canvas}>
      <rect ${canvas} fill="white"/>
      <circle ${stationCenter} r="${STATION.outerRadius + STATION_GAP}" fill="black"/>
    </mask>
    <rect ${canvas} fill="${backgroundColor ?? 'none'}"/>
    <path d="${TRIANGLE_PATH}" mask="url(#station-gap)" fill="none"
      stroke="${lineColor}" stroke-width="${LINE_WIDTH}" stroke-linecap="round"/>
    <circle ${stationCenter} r="${(STATION.outerRadius + STATION.innerRadius) / 2}" fill="none"
      stroke="${stationColor}" stroke-width="${STATION.outerRadius - STATION.innerRadius}"/>
  </svg>`;
}
