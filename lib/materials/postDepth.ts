import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { Job } from '@/lib/model/job';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { getRequiredPostDepthIn } from '@/lib/rules/ruleLimits';
import { formatInches, roundUpToMultiple } from '@/lib/text/sizes';
import { findStateCode, getStateName } from '@/lib/text/states';

/** The depth that a place calls for. `placeName` is the city, or the state for frost. */
export type LocalPostDepth = { depthIn: number; source: 'city' | 'frost'; placeName: string };

/** A job's saved inputs, with what its address adds to them. */
export type TakeoffSettings = TakeoffInputs & { localPostDepth: LocalPostDepth | null };

const MIN_DEPTH_IN = 24;
const DEPTH_STEP_IN = 6;

/** The two ends of fence makers' range for frost. These are estimates, not any code's depths. */
const FROST_REGIONS = [
  { depthIn: 42, states: 'AK CT IA IL MA ME MI MN MT ND NE NH NY RI SD VT WI WY'.split(' ') },
  { depthIn: 36, states: 'CO DC DE ID IN KS MD MO NJ OH PA UT WV'.split(' ') },
];

function getLocalPostDepth(job: Job): LocalPostDepth | null {
  const { city, addressText } = job.property;
  const cityDepthIn = getRequiredPostDepthIn(job);
  if (city && cityDepthIn) return { depthIn: cityDepthIn, source: 'city', placeName: city.name };
  const state = city?.state ?? findStateCode(addressText);
  const region = FROST_REGIONS.find(({ states }) => states.includes(state ?? ''));
  if (!state || !region) return null;
  return { depthIn: region.depthIn, source: 'frost', placeName: getStateName(state) };
}

export function getTakeoffSettings(job: Job): TakeoffSettings {
  return Object.assign({ localPostDepth: getLocalPostDepth(job) }, job.fence.takeoffInputs);
}

/** The typed depth. Else a third of `heightFt`, and at least the local depth or 24 in. */
export function getPostDepth(settings: TakeoffSettings, heightFt: number): number {
  const { postDepthIn, usesLocalPostDepth, localPostDepth } = settings;
  if (postDepthIn !== null) return postDepthIn;
  const thirdOfHeightIn = roundUpToMultiple((heightFt * INCHES_PER_FOOT) / 3, DEPTH_STEP_IN);
  const localDepthIn = usesLocalPostDepth ? localPostDepth?.depthIn : undefined;
  return Math.max(localDepthIn ?? MIN_DEPTH_IN, thirdOfHeightIn);
}

/** "Estimated for frost in Michigan". Null unless the place decides the depth at `heightFt`. */
export function describeDepthSource(settings: TakeoffSettings, heightFt: number): string | null {
  const { postDepthIn, localPostDepth: local } = settings;
  if (postDepthIn !== null || local?.depthIn !== getPostDepth(settings, heightFt)) return null;
  return local.source === 'city'
    ? `Required by ${local.placeName}`
    : `Estimated for frost in ${local.placeName}`;
}

/** Null unless posts for `heightFt` are set less deep than the place calls for. */
export function describeDepthShortfall(settings: TakeoffSettings, heightFt: number): string | null {
  const local = settings.localPostDepth;
  if (!local || getPostDepth(settings, heightFt) >= local.depthIn) return null;
  return local.source === 'city'
    ? `${local.placeName} asks for ${formatInches(local.depthIn)}`
    : `Frost in ${local.placeName} calls for about ${formatInches(local.depthIn)}`;
}
