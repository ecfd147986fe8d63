import { closeSheet, openJobScreen, openSheet } from '@/components/plan/editor';
import Fence from 'lucide-react-native/icons/fence';
import ListIcon from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getJobTitle, getPlan } from '@/lib/model/job';
import { describeFence } from '@/lib/plan/fenceSummary';

import { fenceBackYard, selectTool, zoomIn } from '../editor/commands';
import type { EditorProps } from '../editor/store';

export function MenuSheet({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  const { parcel, site, addressText } = job.property;
  const selectLotLineTool = (): void => {
    closeSheet(editor);
    selectTool(editor, 'lotLine');
  };
  return (
    <Sheet title={getJobTitle(job)} onClose={() => closeSheet(editor)}>
      <List>
        <ListRow
          icon={Fence}
          title="Height and material"
          detail={describeFence(getPlan(job))}
          onPress={() => openSheet(editor, { kind: 'settings' })}
        />
        <ListRow
          icon={WandSparkles}
          title="Fence the back yard"
          onPress={() => {
            closeSheet(editor);
            fenceBackYard(editor);
          }}
        />
        {site.lot && (
          <ListRow icon={SquareDashed} title="Fence a lot line" onPress={selectLotLineTool} />
        )}
        <ListRow
          icon={ListIcon}
          title="Segments and gates"
          onPress={() => openSheet(editor, { kind: 'segments' })}
        />
        <ListRow icon={ReceiptText} title="Quote" onPress={() => openJobScreen(editor, 'quote')} />
        <ListRow icon={ZoomIn} title="Zoom in" trailing={null} onPress={() => zoomIn(editor)} />
        <ListRow
          icon={MapPin}
          title="Address and lot"
          detail={addressText ? undefined : 'Add one for lot lines and city rules'}
          onPress={() => openJobScreen(editor, 'lookup')}
        />
        {parcel && (
          <ListRow
            icon={MapPinOff}
            title="Not my lot"
            onPress={() => openJobScreen(editor, 'lookup', { action: 'choose-lot' })}
          />
        )}
      </List>
      {parcel && site.lot?.source === 'county' && (
        <Text variant="caption" color="textMuted">
          Lot lines from {parcel.sourceOfficeName} may be several feet off.
        </Text>
      )}
    </Sheet>
  );
}
