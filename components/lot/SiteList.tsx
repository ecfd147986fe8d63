import CircleDot from 'lucide-react-native/icons/circle-dot';
import Compass from 'lucide-react-native/icons/compass';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ROLE_NAMES } from '@/lib/drawing/canvasLabels/siteLabels';
import { buildSiteGeometry, type LotLineGeometry } from '@/lib/drawing/siteGeometry';
import { getStructureBox } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatFeet, formatLength, formatNumber } from '@/lib/text/format';

import { openSheet } from '@/components/plan/editor';
import type { LotEditorProps } from './editor/store';
import { STRUCTURE_ICONS } from './sheets/menuSheets';

function describeLotLine({ lotLine, lengthFt }: LotLineGeometry, easementFt?: number): string {
  return [
    formatLength(lengthFt),
    lotLine.radiusFt && `radius ${formatLength(lotLine.radiusFt)}`,
    lotLine.streetName ?? (lotLine.role !== 'front' && ROLE_NAMES[lotLine.role]),
    easementFt && `${formatFeet(easementFt)} easement`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Everything on the canvas as a list, which is how a screen reader edits it. */
export function SiteList({ editor }: LotEditorProps): ReactElement {
  const { site } = editor.job.property;
  const { lotLines, structures } = buildSiteGeometry(site);
  const frontYard = computeYardZones(site).frontYards.at(0);
  if (lotLines.length + structures.length + site.trees.length + site.notes.length === 0) {
    return (
      <Text color="textMuted" isCentered>
        Nothing on the lot yet
      </Text>
    );
  }
  return (
    <List>
      {lotLines.map((geometry) => {
        const { index, name } = geometry;
        const easement = site.easements.find(({ lotLineIndex }) => lotLineIndex === index);
        return (
          <ListRow
            key={index}
            icon={SquareDashed}
            title={`${name} lot line`}
            detail={describeLotLine(geometry, easement?.widthFt)}
            onPress={() => openSheet(editor, { kind: 'lotLine', lotLineIndex: index })}
          />
        );
      })}
      {site.lot && (
        <ListRow
          icon={CircleDot}
          title="Lot corners"
          onPress={() => openSheet(editor, { kind: 'corners' })}
        />
      )}
      {lotLines.some(({ lotLine }) => lotLine.role === 'front') && (
        <ListRow
          icon={Ruler}
          title="Front yard depth"
          detail={frontYard ? formatLength(frontYard.depthFt) : 'Not set'}
          onPress={() => openSheet(editor, { kind: 'frontYard' })}
        />
      )}
      {site.lot && !editor.job.property.origin && (
        <ListRow
          icon={Compass}
          title="North"
          detail={site.lot.headingDeg === undefined ? 'Not set' : 'Shown on the plot plan'}
          onPress={() => openSheet(editor, { kind: 'north' })}
        />
      )}
      {structures.map(({ structure, name }) => {
        const { widthFt, depthFt } = getStructureBox(structure);
        return (
          <ListRow
            key={structure.id}
            icon={STRUCTURE_ICONS[structure.kind]}
            title={name}
            detail={`${formatNumber(widthFt, 1)} × ${formatLength(depthFt)}`}
            onPress={() => openSheet(editor, { kind: 'structure', structureId: structure.id })}
          />
        );
      })}
      {site.trees.map((tree) => (
        <ListRow
          key={tree.id}
          icon={TreeDeciduous}
          title="Tree"
          detail={`${formatFeet(tree.canopyWidthFt)} wide`}
          onPress={() => openSheet(editor, { kind: 'tree', tree })}
        />
      ))}
      {site.notes.map((note) => (
        <ListRow
          key={note.id}
          icon={StickyNote}
          title="Note"
          detail={note.text}
          onPress={() => openSheet(editor, { kind: 'note', note })}
        />
      ))}
    </List>
  );
}
