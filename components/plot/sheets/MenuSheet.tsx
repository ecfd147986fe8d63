import LandPlot from 'lucide-react-native/icons/land-plot';
import ListIcon from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getJobTitle } from '@/lib/model/job';

import { formatCredits } from '../chrome/Credits';
import { closeSheet, fenceBackYard, openJobScreen, openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';

export function MenuSheet({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  return (
    <Sheet title={getJobTitle(job)} onClose={() => closeSheet(editor)}>
      <List>
        <ListRow
          icon={WandSparkles}
          title="Fence the back yard"
          detail="From the house around the side and rear lot lines"
          onPress={() => {
            closeSheet(editor);
            fenceBackYard(editor);
          }}
        />
        <ListRow
          icon={ListIcon}
          title="Segments and gates"
          detail="Add and edit by length and direction"
          onPress={() => openSheet(editor, { kind: 'segments' })}
        />
        <ListRow
          icon={LandPlot}
          title="Lot and buildings"
          detail="Streets, easements and the front yard"
          onPress={() => openSheet(editor, { kind: 'site' })}
        />
        <ListRow
          icon={MapPin}
          title="Address and lot"
          detail={job.property.addressText || 'Add an address for lot lines and city rules'}
          onPress={() => openJobScreen(editor, 'lookup')}
        />
        {job.property.parcel && (
          <ListRow
            icon={MapPinOff}
            title="Not my lot"
            onPress={() => openJobScreen(editor, 'lookup', { action: 'choose-lot' })}
          />
        )}
      </List>
      {job.property.parcel && (
        <Text variant="caption" color="textMuted">
          Lot lines are from {job.property.parcel.sourceOfficeName} and may be several feet off.{' '}
          {formatCredits(job)}
        </Text>
      )}
    </Sheet>
  );
}
