import { getMaterial, getPicketLayout } from '@/lib/model/catalog';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatFeet } from '@/lib/text/format';
import { formatInches } from '@/lib/text/sizes';

import { getPostSpecification } from './posts';
import { countRailsPerBay } from './rails';

function describeInfill(plan: Plan, inputs: TakeoffInputs, heightFt: number): string {
  const { id, name, isPanel } = getMaterial(getDefaultStyle(plan).materialId);
  const railCount = countRailsPerBay(id, inputs, heightFt);
  const layout = getPicketLayout(id, inputs);
  if (layout) {
    const gapText = layout.gapIn > 0 ? `${formatInches(layout.gapIn)} gaps` : 'no gaps';
    return `${formatInches(layout.widthIn)} pickets, ${gapText}, on ${railCount} rails (2×4)`;
  }
  if (isPanel) return `${name}, in ${formatFeet(getDefaultStyle(plan).postSpacingFt)} sections`;
  return id === 'split_rail' ? `${railCount} split rails` : 'Chain link fabric with a top rail';
}

/** The construction details that a permit clerk reads beside the elevation of one height. */
export function describeConstruction(
  plan: Plan,
  inputs: TakeoffInputs,
  heightFt: number,
): { label: string; value: string }[] {
  const linePost = getPostSpecification(getDefaultStyle(plan), inputs, heightFt);
  const gatePost = getPostSpecification(getDefaultStyle(plan), inputs, heightFt, 'gate');
  const terminals =
    getDefaultStyle(plan).materialId === 'aluminum' ? 'gates' : 'ends, corners and gates';
  const joinSizes = (lineText: string, gateText: string): string =>
    lineText === gateText ? lineText : `${lineText} (${gateText} at ${terminals})`;

  const sizeText = joinSizes(linePost.sizeText, gatePost.sizeText);
  const holeText = joinSizes(
    `${formatInches(linePost.holeDiameterIn)} wide`,
    `${formatInches(gatePost.holeDiameterIn)} wide`,
  );
  const backfillText = linePost.hasFooting ? 'Concrete' : joinSizes('Tamped earth', 'concrete');
  const depthText = `${formatInches(linePost.depthIn)} deep`;
  return [
    { label: 'Posts', value: `${sizeText}, ${formatFeet(linePost.lengthFt)} long` },
    {
      label: 'Spacing',
      value: `Up to ${formatFeet(getDefaultStyle(plan).postSpacingFt)} on center`,
    },
    { label: 'Footing', value: `${backfillText}, ${depthText}, ${holeText}` },
    { label: 'Infill', value: describeInfill(plan, inputs, heightFt) },
  ];
}
