import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatPath } from '@/lib/drawing/paths';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Point } from '@/lib/geometry/point';
import type { Lot, Site, Structure } from '@/lib/model/site';
import { isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import type { ColorName } from '@/lib/theme/colors';

import type { LayerProps } from './palette';
import { Stroke } from './primitives';

const STRUCTURE_FILLS: Record<Structure['kind'], ColorName> = {
  house: 'buildingFill',
  garage: 'buildingFill',
  shed: 'buildingFill',
  driveway: 'pavementFill',
  pool: 'waterFill',
};
const LOT_LINE_DASHES = [11, 3, 2, 3];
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
      {!palette.isOverImagery && (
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
  const tintOpacity = palette.isOverImagery ? 0.22 : 0.9;
  const areas = [
    { rings: frontYards.map((yard) => yard.area), fill: tint, opacity: tintOpacity },
    { rings: streetSideYards.map((yard) => yard.area), fill: tint, opacity: tintOpacity / 2 },
    { rings: sightTriangles, fill: palette.check, opacity: 0.16 },
    { rings: easements.map(({ ring }) => ring), fill: palette.textMuted, opacity: 0.16 },
  ];
  const yardLines = [...frontYards, ...streetSideYards].map((yard) => yard.line);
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

/** The lot, its yards and its structures. */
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
              fillOpacity={palette.isOverImagery ? 0.3 : 1}
            />
            <Stroke d={d} color={palette.textMuted} width={1} palette={palette} />
          </Fragment>
        );
      })}
      {site.lot && (
        <Stroke
          testID="lot-outline"
          d={formatLot(site.lot, scale)}
          color={palette.lotLine}
          width={palette.isOverImagery ? 2 : 1.5}
          dashes={palette.isOverImagery ? undefined : LOT_LINE_DASHES}
          palette={palette}
        />
      )}
    </>
  );
}
