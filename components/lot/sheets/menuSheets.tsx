import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import PenTool from 'lucide-react-native/icons/pen-tool';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shovel from 'lucide-react-native/icons/shovel';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash-2';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Triangle from 'lucide-react-native/icons/triangle';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Point } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import type { Structure } from '@/lib/model/site';
import { removeLot, restoreCountyOutline } from '@/lib/plan/lotReplacement';
import { updateSite } from '@/lib/plan/siteEdits';
import { getCountyOutline } from '@/lib/site/lotSource';
import { STRUCTURE_KINDS, STRUCTURE_NAMES } from '@/lib/site/structures';
import { formatLength } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';

import { applyReplacement, findFreePoint, openJobScreen, placeStructure } from '../editor/commands';
import { closeSheet, fitToPlan, openSheet } from '@/components/plan/editor';
import type { LotEditorProps, LotShape } from '../editor/store';
import { SHAPES } from './ShapeSheet';

export const STRUCTURE_ICONS: Record<Structure['kind'], LucideIcon> = {
  house: House,
  garage: Warehouse,
  shed: Shovel,
  driveway: Car,
  pool: WavesLadder,
};

const SHAPE_ROWS: { shape: LotShape; icon: LucideIcon; detail: string }[] = [
  { shape: 'rectangle', icon: RectangleVertical, detail: 'Width and depth' },
  { shape: 'corner', icon: SquareRoundCorner, detail: 'On two streets' },
  { shape: 'pie', icon: Triangle, detail: 'Four lengths, as on a cul-de-sac' },
];

const DEFAULT_CANOPY_WIDTH_FT = 16;

/** The ways to enter or replace the lot. */
export function LotLinesSheet({ editor }: LotEditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const { lot, survey } = plan.site;
  const handleRestore = (): void => {
    const restoredPlan = restoreCountyOutline(plan);
    applyReplacement(editor, restoredPlan, 'County’s outline restored');
    fitToPlan(editor, restoredPlan);
  };
  return (
    <Sheet
      title={lot ? 'Replace the lot lines' : 'Enter your lot'}
      onClose={() => closeSheet(editor)}
    >
      <List>
        {SHAPE_ROWS.map(({ shape, icon, detail }) => (
          <ListRow
            key={shape}
            icon={icon}
            title={SHAPES[shape].title}
            detail={detail}
            onPress={() => openSheet(editor, { kind: 'shape', shape })}
          />
        ))}
        <ListRow
          icon={Compass}
          title="From a plat or deed"
          detail="Type its bearings and distances"
          onPress={() => openJobScreen(editor, 'plat')}
        />
        <ListRow
          icon={Camera}
          title="Trace a survey"
          detail={survey ? 'The one under the plan' : 'From a photo or a PDF'}
          onPress={() =>
            openJobScreen(editor, survey ? 'trace' : 'survey', { isForTracing: 'true' })
          }
        />
        {lot?.countyOutline && (
          <ListRow
            icon={RotateCcw}
            title="Return to the county’s outline"
            trailing={null}
            onPress={handleRestore}
          />
        )}
        {lot && !getCountyOutline(lot) && (
          <ListRow
            icon={Trash}
            title="Remove the lot"
            isDestructive
            trailing={null}
            onPress={() => applyReplacement(editor, removeLot(plan), 'Lot removed')}
          />
        )}
      </List>
    </Sheet>
  );
}

function renderStructureRows(onPress: (kind: Structure['kind']) => void): ReactElement[] {
  return STRUCTURE_KINDS.map((kind) => (
    <ListRow
      key={kind}
      icon={STRUCTURE_ICONS[kind]}
      title={STRUCTURE_NAMES[kind]}
      onPress={() => onPress(kind)}
    />
  ));
}

export function AddSheet({ editor }: LotEditorProps): ReactElement {
  const createMarker = (): { id: string; point: Point } => ({
    id: createId(),
    point: findFreePoint(getPlan(editor.job)),
  });
  return (
    <Sheet title="Add to the plan" onClose={() => closeSheet(editor)}>
      <List>
        {renderStructureRows((kind) => placeStructure(editor, kind))}
        <ListRow
          icon={TreeDeciduous}
          title="Tree"
          onPress={() =>
            openSheet(editor, {
              kind: 'tree',
              tree: { ...createMarker(), canopyWidthFt: DEFAULT_CANOPY_WIDTH_FT },
            })
          }
        />
        <ListRow
          icon={StickyNote}
          title="Note"
          onPress={() => openSheet(editor, { kind: 'note', note: { ...createMarker(), text: '' } })}
        />
      </List>
    </Sheet>
  );
}

export function TraceStructureSheet({ editor }: LotEditorProps): ReactElement {
  return (
    <Sheet title="Trace a structure" onClose={() => closeSheet(editor)}>
      <List>{renderStructureRows((kind) => openJobScreen(editor, 'trace', { kind }))}</List>
    </Sheet>
  );
}

export function SurveySheet({ editor }: LotEditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const checkErrorFt = plan.site.survey?.checkErrorFt ?? null;
  return (
    <Sheet title="Your survey" onClose={() => closeSheet(editor)}>
      <Text color="textMuted">
        {checkErrorFt === null
          ? 'The lot is new, so match the survey to it again.'
          : `It matches within ${formatLength(Math.max(checkErrorFt, 0.1))}. Your packet shows it with the fence in red.`}
      </Text>
      <List>
        {checkErrorFt !== null && (
          <ListRow
            icon={PenTool}
            title="Trace the lot"
            onPress={() => openJobScreen(editor, 'trace')}
          />
        )}
        {checkErrorFt !== null && (
          <ListRow
            icon={House}
            title="Trace a structure"
            onPress={() => openSheet(editor, { kind: 'traceStructure' })}
          />
        )}
        <ListRow
          icon={Camera}
          title="Match it again, or replace it"
          onPress={() => openJobScreen(editor, 'survey')}
        />
        <ListRow
          icon={Trash}
          title="Remove the survey"
          isDestructive
          trailing={null}
          onPress={() =>
            applyReplacement(editor, updateSite(plan, { survey: null }), 'Survey removed')
          }
        />
      </List>
    </Sheet>
  );
}
