import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatCircle, formatPath } from '@/lib/drawing/paths';
import { buildSiteGeometry, clipYardLine } from '@/lib/drawing/siteGeometry';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Point } from '@/lib/geometry/point';
import type { Lot, Site, Structure } from '@/lib/model/site';
import { isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import type { ColorName } from '@/lib/theme/colors';

import { hasBasemap, type LayerProps } from './palette';
import { Stroke } from './primitives';

const STRUCTURE_FILLS: Record<Structure['kind'], ColorName> = {
  house: 'buildingFill',
  garage: 'buildingFill',
  shed: 'buildingFill',
  driveway: 'pavementFill',
  pool: 'waterFill',
};
const LOT_LINE_DASHES = [11, 3, 2, 3];
const DOT_RADIUS = 2.5;
const ZONE_DASHES = [3, 4];

type Props = LayerProps & { site: Site; sightTriangles: Point[][] };

function formatPaths(paths: readonly Point[][], scale: number, isClosed: boolean): string {
  return paths.map((path) => formatPath(path, createToCanvas(scale), isClosed)).join('');
}

function formatLot(lot: Lot, scale: number): string {
  return formatPaths([lot.ring, ...lot.holes, ...lot.otherParts], scale, true);
}

function LotGround({ lot, scale, palette }: LayerProps & { lot: Lot }): ReactElement {
  const neighborRings = lot.neighbors.map((neighbor) => neighbor.ring);
  return (
    <>
      <Path
        d={formatPaths(neighborRings, scale, true)}
        fill="none"
        stroke={palette.textMuted}
        strokeOpacity={0.3}
      />
      {!hasBasemap(palette) && (
        <Path
          d={formatLot(lot, scale)}
          fill={palette.lotFill}
          fillOpacity={0.85}
          fillRule="evenodd"
        />
      )}
    </>
  );
}

function Zones({ site, sightTriangles, scale, palette }: Props): ReactElement {
  const { frontYards, streetSideYards } = computeYardZones(site);
  const { easements } = buildSiteGeometry(site);
  const tint = palette.isOverImagery ? palette.check : palette.checkContainer;
  const tintOpacity = hasBasemap(palette) ? 0.22 : 0.9;
  const areas = [
    { rings: frontYards.map((yard) => yard.area), fill: tint, opacity: tintOpacity },
    { rings: streetSideYards.map((yard) => yard.area), fill: tint, opacity: tintOpacity / 2 },
    { rings: sightTriangles, fill: palette.check, opacity: 0.16 },
    { rings: easements.map(({ ring }) => ring), fill: palette.textMuted, opacity: 0.16 },
  ];
  const yardLines = [...frontYards, ...streetSideYards].flatMap(({ line }) =>
    clipYardLine(site, line),
  );
  const easementLines = easements.map(({ innerPath }) => innerPath);
  return (
    <>
      {areas.map(({ rings, fill, opacity }, index) => (
        <Path key={index} d={formatPaths(rings, scale, true)} fill={fill} fillOpacity={opacity} />
      ))}
      <Stroke
        d={formatPaths(yardLines, scale, false) + formatPaths(sightTriangles, scale, true)}
        color={palette.check}
        width={palette.isOverImagery ? 1.75 : 1}
        dashes={ZONE_DASHES}
        palette={palette}
      />
      <Stroke
        d={formatPaths(easementLines, scale, false)}
        color={palette.textMuted}
        width={1}
        dashes={ZONE_DASHES}
        palette={palette}
      />
    </>
  );
}

/** The canopy and trunk of each tree, and a dot for each note. */
function Markers({ site, scale, palette }: Props): ReactElement {
  const { trees, notes } = buildSiteGeometry(site);
  const canopies = formatPaths(
    trees.map(({ ring }) => ring),
    scale,
    true,
  );
  const dots = [...site.trees, ...notes].map(({ point }) =>
    formatCircle(createToCanvas(scale)(point), DOT_RADIUS),
  );
  return (
    <>
      <Path
        d={canopies}
        fill={palette.pass}
        fillOpacity={0.12}
        stroke={palette.pass}
        strokeOpacity={0.6}
      />
      <Path d={dots.join('')} fill={palette.textMuted} />
    </>
  );
}

/** The lot, its yards, its structures, trees and notes. */
export function SiteLayer(props: Props): ReactElement {
  const { site, scale, palette } = props;
  const structures = [...site.structures].sort(
    (a, b) => Number(isBuilding(a)) - Number(isBuilding(b)),
  );
  return (
    <>
      {site.lot && <LotGround lot={site.lot} scale={scale} palette={palette} />}
      {site.lot && <Zones {...props} />}
      {structures.map(({ id, kind, ring }) => {
        const d = formatPaths([ring], scale, true);
        return (
          <Fragment key={id}>
            <Path
              d={d}
              fill={palette[STRUCTURE_FILLS[kind]]}
              fillOpacity={hasBasemap(palette) ? 0.3 : 1}
            />
            <Stroke d={d} color={palette.textMuted} width={1} palette={palette} />
          </Fragment>
        );
      })}
      {site.trees.length + site.notes.length > 0 && <Markers {...props} />}
      {site.lot && (
        <Stroke
          testID="lot-outline"
          d={formatLot(site.lot, scale)}
          color={palette.lotLine}
          width={hasBasemap(palette) ? 2 : 1.5}
          dashes={hasBasemap(palette) ? undefined : LOT_LINE_DASHES}
          palette={palette}
        />
      )}
    </>
  );
}
