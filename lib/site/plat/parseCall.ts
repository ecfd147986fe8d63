import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { formatNumber } from '@/lib/text/format';
import { normalizeMeasurement, parseLength } from '@/lib/text/parseLength';

import { RADIUS_RANGE, SIDE_LENGTH_RANGE } from '../outline';

/** One side as a plat or a deed prints it. */
export type Call = {
  /** Clockwise from north; a curve's is that of its chord. Null for a curve printed without one. */
  azimuthDeg: number | null;
  /** Along the curve, if it is one. */
  lengthFt: number;
  radiusFt: number | null;
};

const MAX_CALL_LENGTH = 240;
/** The most by which a curve's length may differ from the one that its other values give. */
const CURVE_TOLERANCE_FT = 0.5;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const DEGREE_MARK = String.raw`(?:[°*^o]|deg(?:rees?)?\.?|d)`;
const MINUTE_MARK = String.raw`(?:'|min(?:utes?)?\.?|m)`;
const SECOND_MARK = String.raw`(?:"|'|sec(?:onds?)?\.?|s(?= ?[ew]))`;
const GAP = '[ ,:-]*';
const ANGLE = String.raw`${NUMBER}(?:\.\d\d)? ?${DEGREE_MARK}?(?:${GAP}${NUMBER} ?${MINUTE_MARK}?(?:${GAP}${NUMBER} ?${SECOND_MARK}?)?)?`;
const DISTANCE = String.raw`(?:(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?|\.\d+)(?: ?(?:'|feet|ft\.?)(?:[ -]*${NUMBER} ?")?)?`;
const LINK = String.raw`\.?(?: of| is)? ?[=:]? ?`;

const BEARING_PATTERN = new RegExp(
  String.raw`(?:^|[^a-z]|cb)(n|s|north|south)\.?${GAP}(${ANGLE})${GAP}(east|west|e|w)(?![a-z])`,
);
const CARDINAL_PATTERN = /(?:^|[^a-z])(north|east|south|west|[nesw])(?![a-z])/;
const CARDINAL_AZIMUTHS_DEG: Record<string, number> = { n: 0, e: 90, s: 180, w: 270 };

function createLabelPattern(labels: string, value: string): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${labels})${LINK}(${value})`);
}

const DELTA_PATTERN = createLabelPattern('δ|∆|△|delta|central angle|d', ANGLE);
const RADIUS_PATTERN = createLabelPattern('radius|rad|r', DISTANCE);
const CHORD_PATTERN = createLabelPattern('chord(?: length| distance)?|chd|ch|cl|cd|lc|c', DISTANCE);
const ARC_PATTERN = createLabelPattern('arc(?: length| distance)?|length|al|l|a', DISTANCE);
const TANGENT_PATTERN = createLabelPattern('tangent|tan|t', DISTANCE);
/** A row of a plat's line or curve table starts with a name such as "L1" or "C12". */
const ROW_NAME_PATTERN = /^(?:c\d{1,3}(?=[ :])|l\d{1,3}(?=[ :]+[ns][^a-z]))/;

class CallError extends Error {}

/** Degrees, minutes and seconds, however separated. A surveyor's "421530" is 42°15'30". */
function parseAngle(text: string): number {
  const numbers = /^\d{4}(?:\d\d)?$|^\d+\.\d\d\.\d\d$/.test(text.trim())
    ? text.match(/\d\d?/g)
    : text.match(new RegExp(NUMBER, 'g'));
  const [degrees, minutes = 0, seconds = 0] = (numbers ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) throw new CallError('Minutes and seconds go up to 59.');
  return degrees + minutes / 60 + seconds / 3600;
}

/** Reads the parts of a call one by one, removing each from the text. */
function createReader(text: string): (pattern: RegExp) => string[] | null {
  let remainder = text;
  return (pattern) => {
    const match = pattern.exec(remainder);
    if (match) remainder = remainder.replace(pattern, ' ; ');
    return match && [...match];
  };
}
type Reader = ReturnType<typeof createReader>;

function readAzimuth(read: Reader): number | null {
  const match = read(BEARING_PATTERN);
  if (!match) return null;
  const [, northSouth, angleText, eastWest] = match;
  const angleDeg = parseAngle(angleText);
  if (angleDeg > 90) throw new CallError('A bearing’s angle goes up to 90°.');
  const eastAzimuthDeg = northSouth[0] === 'n' ? angleDeg : 180 - angleDeg;
  return eastWest[0] === 'e' ? eastAzimuthDeg : (360 - eastAzimuthDeg) % 360;
}

function readDistance(read: Reader, pattern: RegExp): number | null {
  const match = read(pattern);
  return match && parseLength(match[1]);
}

const BARE_DISTANCE_PATTERN = new RegExp(`(${DISTANCE})`);

function readLine(read: Reader, quadrantAzimuthDeg: number | null): Call {
  const cardinal = quadrantAzimuthDeg === null ? read(CARDINAL_PATTERN)?.[1][0] : undefined;
  const azimuthDeg = cardinal ? CARDINAL_AZIMUTHS_DEG[cardinal] : quadrantAzimuthDeg;
  const lengthFt = readDistance(read, BARE_DISTANCE_PATTERN);
  const hasOtherNumber = read(/\d/) !== null;
  if (azimuthDeg === null || (cardinal && (hasOtherNumber || read(CARDINAL_PATTERN)))) {
    throw new CallError('Start with the bearing, such as N 42 15 30 E. For a curve, type R and L.');
  }
  if (lengthFt === null) throw new CallError('Add the distance in feet after the bearing.');
  if (hasOtherNumber) throw new CallError('Type one distance: the measured one, if there are two.');
  return { azimuthDeg, lengthFt, radiusFt: null };
}

function readCurve(read: Reader, azimuthDeg: number | null, radiusFt: number): Call {
  if (radiusFt < RADIUS_RANGE.minFt || radiusFt > RADIUS_RANGE.maxFt) {
    throw new CallError(`Enter a radius from 1 to ${formatNumber(RADIUS_RANGE.maxFt, 0)} ft.`);
  }
  const delta = read(DELTA_PATTERN);
  const deltaLengthFt = delta && parseAngle(delta[1]) * RADIANS_PER_DEGREE * radiusFt;
  const labeledChordFt = readDistance(read, CHORD_PATTERN);
  const arcLengthFt = readDistance(read, ARC_PATTERN) ?? deltaLengthFt;
  read(TANGENT_PATTERN);
  // A distance that follows the chord's bearing is the chord's.
  const chordFt =
    labeledChordFt ?? (azimuthDeg === null ? null : readDistance(read, BARE_DISTANCE_PATTERN));
  if (read(/\d/)) throw new CallError('Put a letter before each number, such as R 50 L 48.2.');
  if (chordFt !== null && chordFt > 2 * radiusFt) {
    throw new CallError('A chord can’t be longer than twice the radius.');
  }
  const lengthFt = arcLengthFt ?? (chordFt && 2 * radiusFt * Math.asin(chordFt / 2 / radiusFt));
  if (lengthFt === null) throw new CallError('Add the curve’s length, such as L 48.2.');
  if (lengthFt >= 2 * Math.PI * radiusFt) {
    throw new CallError('That length is more than a full circle. Check R and L.');
  }
  const expectedChordFt = 2 * radiusFt * Math.sin(lengthFt / radiusFt / 2);
  const isConsistent =
    Math.abs((deltaLengthFt ?? lengthFt) - lengthFt) <= CURVE_TOLERANCE_FT &&
    Math.abs((chordFt ?? expectedChordFt) - expectedChordFt) <= CURVE_TOLERANCE_FT;
  if (!isConsistent) throw new CallError('These values don’t describe one curve. Check each one.');
  return { azimuthDeg, lengthFt, radiusFt };
}

function readCall(text: string): Call {
  const read = createReader(normalizeMeasurement(text.replace(/[º˚]/g, '°')));
  read(ROW_NAME_PATTERN);
  const azimuthDeg = readAzimuth(read);
  if (read(/\d ?(?:m|meters?|metres?|chains?|rods?|poles?|varas?)(?![a-z])(?! ?\d)/)) {
    throw new CallError('Type distances in feet.');
  }
  const radiusFt = readDistance(read, RADIUS_PATTERN);
  const call =
    radiusFt === null ? readLine(read, azimuthDeg) : readCurve(read, azimuthDeg, radiusFt);
  const { minFt, maxFt } = SIDE_LENGTH_RANGE;
  if (call.lengthFt < minFt / 10 || call.lengthFt > maxFt) {
    throw new CallError(`Enter a distance from ${minFt / 10} to ${formatNumber(maxFt, 0)} ft.`);
  }
  return call;
}

/** Parses `N 42°15'30" E 118.40'`, `S42-15W 80`, `due north 60 ft` or `R=50' L=48.20'`. */
export function parseCall(text: string): Call | { message: string } {
  if (text.length > MAX_CALL_LENGTH) {
    return { message: `Type one side here, in up to ${MAX_CALL_LENGTH} characters.` };
  }
  try {
    return readCall(text);
  } catch (error) {
    if (error instanceof CallError) return { message: error.message };
    throw error;
  }
}

/** `N 42°15'30" E`. */
export function formatBearing(azimuthDeg: number): string {
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  const [east, north] = [Math.sin(azimuthRad), Math.cos(azimuthRad)];
  const angleDeg = Math.atan2(Math.abs(east), Math.abs(north)) / RADIANS_PER_DEGREE;
  const secondCount = Math.round(angleDeg * 3600);
  const [minutes, seconds] = [Math.floor(secondCount / 60) % 60, secondCount % 60].map((value) =>
    String(value).padStart(2, '0'),
  );
  const angle = `${Math.floor(secondCount / 3600)}°${minutes}'${seconds}"`;
  return `${north < -1e-9 ? 'S' : 'N'} ${angle} ${east < -1e-9 ? 'W' : 'E'}`;
}

/** How a call was read. */
export function formatCall({ azimuthDeg, lengthFt, radiusFt }: Call): string {
  return [
    radiusFt !== null && `Radius ${formatNumber(radiusFt, 2)} ft`,
    azimuthDeg !== null && formatBearing(azimuthDeg),
    `${formatNumber(lengthFt, 2)} ft${radiusFt === null ? '' : ' long'}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
