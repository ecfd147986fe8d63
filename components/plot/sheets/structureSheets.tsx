import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import House from 'lucide-react-native/icons/house';
import Shovel from 'lucide-react-native/icons/shovel';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { getPlan } from '@/lib/model/job';
import type { Structure } from '@/lib/model/site';
import { setStructureSize } from '@/lib/plan/structureEdits';
import { getStructureBox, STRUCTURE_NAMES } from '@/lib/site/structures';

import { applyEdit, closeSheet, deleteStructure, placeStructure } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { LengthsSheet } from './LengthsSheet';

export const STRUCTURE_ICONS: Record<Structure['kind'], LucideIcon> = {
  house: House,
  garage: Warehouse,
  shed: Shovel,
  driveway: Car,
  pool: WavesLadder,
};

export function AddStructureSheet({ editor }: EditorProps): ReactElement {
  const kinds = Object.keys(STRUCTURE_ICONS) as Structure['kind'][];
  return (
    <Sheet title="Add to the plan" onClose={() => closeSheet(editor)}>
      <List>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={STRUCTURE_ICONS[kind]}
            title={STRUCTURE_NAMES[kind]}
            onPress={() => placeStructure(editor, kind)}
          />
        ))}
      </List>
    </Sheet>
  );
}

export function AddHouseDialog({ editor }: EditorProps): ReactElement {
  return (
    <Dialog
      title="Where is your house?"
      message="A back yard fence starts and ends at the house. Add it, drag it into place, then tap Fence the back yard again."
      confirmLabel="Add the house"
      onConfirm={() => placeStructure(editor, 'house')}
      onCancel={() => closeSheet(editor)}
    />
  );
}

export function StructureSheet({
  editor,
  structure,
}: EditorProps & { structure: Structure }): ReactElement {
  const box = getStructureBox(structure);
  return (
    <LengthsSheet
      title={`${STRUCTURE_NAMES[structure.kind]} size`}
      fields={[
        { label: 'Width', valueFt: box.widthFt },
        { label: 'Depth', valueFt: box.depthFt },
      ]}
      onSubmit={([widthFt, depthFt], showError) => {
        const result = setStructureSize(getPlan(editor.job), structure.id, widthFt, depthFt);
        if (applyEdit(editor, result, showError)) closeSheet(editor);
      }}
      onClose={() => closeSheet(editor)}
    >
      <Button
        label="Remove from the plan"
        variant="destructive"
        onPress={() => deleteStructure(editor, structure)}
      />
    </LengthsSheet>
  );
}
