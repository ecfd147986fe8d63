import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ROLE_NAMES } from '@/lib/drawing/canvasLabels/siteLabels';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import type { Point } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import { removeTypedLot, setFrontYardDepth, setTypedLot } from '@/lib/plan/siteEdits';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatLength } from '@/lib/text/format';

import {
  applyDeletion,
  applyEdit,
  closeSheet,
  fenceBackYard,
  fitToPlan,
  openSheet,
} from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { LengthsSheet } from './LengthsSheet';
import { STRUCTURE_ICONS } from './structureSheets';

function describeSide({ x, y }: Point): string {
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 'Right' : 'Left';
  return y > 0 ? 'Top' : 'Bottom';
}

/** The lot lines, the front yard line and the structures as a list. */
export function SiteSheet({ editor }: EditorProps): ReactElement {
  const { site } = editor.job.property;
  const { lotLines, structures } = buildSiteGeometry(site);
  const frontYard = computeYardZones(site).frontYards.at(0);
  return (
    <Sheet title="Lot and buildings" onClose={() => closeSheet(editor)}>
      <List>
        {site.lot?.source !== 'county' && (
          <ListRow
            icon={LandPlot}
            title="Lot size"
            detail={site.lot ? 'Entered by you' : 'Type its width and depth'}
            onPress={() => openSheet(editor, { kind: 'lotSize' })}
          />
        )}
        {lotLines.map(({ index, lotLine, lengthFt, outwardNormal }) => (
          <ListRow
            key={index}
            icon={SquareDashed}
            title={`${describeSide(outwardNormal)} lot line`}
            detail={`${formatLength(lengthFt)} · ${ROLE_NAMES[lotLine.role]}`}
            onPress={() => openSheet(editor, { kind: 'lotLine', lotLineIndex: index })}
          />
        ))}
        {lotLines.some(({ lotLine }) => lotLine.role === 'front') && (
          <ListRow
            icon={Ruler}
            title="Front yard depth"
            detail={frontYard ? formatLength(frontYard.depthFt) : 'Not set'}
            onPress={() => openSheet(editor, { kind: 'frontYard' })}
          />
        )}
        {structures.map(({ structure, name }) => (
          <ListRow
            key={structure.id}
            icon={STRUCTURE_ICONS[structure.kind]}
            title={name}
            onPress={() => openSheet(editor, { kind: 'structure', structureId: structure.id })}
          />
        ))}
      </List>
      <Button
        label="Add to the plan"
        icon={Plus}
        onPress={() => openSheet(editor, { kind: 'addStructure' })}
      />
    </Sheet>
  );
}

export function LotSizeSheet({
  editor,
  isForBackYard,
}: EditorProps & { isForBackYard?: boolean }): ReactElement {
  const plan = getPlan(editor.job);
  const { lotLines } = buildSiteGeometry(plan.site);
  return (
    <LengthsSheet
      title="How big is your lot?"
      message="Your deed, survey or tax record gives its size. The plan will say that you entered it."
      fields={[
        { label: 'Width along the street', valueFt: lotLines.at(0)?.lengthFt },
        { label: 'Depth, front to back', valueFt: lotLines.at(1)?.lengthFt },
      ]}
      onSubmit={([widthFt, depthFt], showError) => {
        const result = setTypedLot(plan, widthFt, depthFt);
        if (!applyEdit(editor, result, showError)) return;
        closeSheet(editor);
        fitToPlan(editor, result);
        if (isForBackYard) fenceBackYard(editor, result);
      }}
      onClose={() => closeSheet(editor)}
    >
      {plan.site.lot && (
        <Button
          label="Remove the lot"
          variant="destructive"
          onPress={() => applyDeletion(editor, removeTypedLot(plan), 'Lot removed')}
        />
      )}
    </LengthsSheet>
  );
}

export function FrontYardSheet({ editor }: EditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const saveDepth = (depthFt: number | null, showError?: (message: string) => void): void => {
    if (applyEdit(editor, setFrontYardDepth(plan, depthFt), showError)) closeSheet(editor);
  };
  return (
    <LengthsSheet
      title="Front yard depth"
      message="From the front lot line back to where the front yard ends, usually the front wall of the house."
      fields={[{ label: 'Depth', valueFt: computeYardZones(plan.site).frontYards.at(0)?.depthFt }]}
      onSubmit={([depthFt], showError) => saveDepth(depthFt, showError)}
      onClose={() => closeSheet(editor)}
    >
      {plan.site.frontYardDepthFt !== null && (
        <Button label="Follow the house" variant="plain" onPress={() => saveDepth(null)} />
      )}
    </LengthsSheet>
  );
}
