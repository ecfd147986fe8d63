import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getPlan } from '@/lib/model/job';
import type { Easement, LotLineRole, Site } from '@/lib/model/site';
import { setEasement, setLotLineRole, setStreetName } from '@/lib/plan/siteEdits';
import { formatFeet, formatLength } from '@/lib/text/format';

import { applyEdit, closeSheet } from '../editor/commands';
import type { EditorProps, SheetRequest } from '../editor/store';
import { LengthsSheet } from './LengthsSheet';

const ROLE_OPTIONS: { label: string; value: LotLineRole }[] = [
  { label: 'The front street', value: 'front' },
  { label: 'A side street', value: 'street_side' },
  { label: 'A neighbor or open land', value: 'side_rear' },
  { label: 'An alley', value: 'alley' },
];
const EASEMENT_PRESETS_FT = [5, 6, 10, 15, 20];

type Props = EditorProps & { lotLineIndex: number };

function findEasement(site: Site, lotLineIndex: number): Easement | undefined {
  return site.easements.find((easement) => easement.lotLineIndex === lotLineIndex);
}

export function LotLineSheet({ editor, lotLineIndex }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const { lotLine, path, lengthFt } = buildSiteGeometry(plan.site).lotLines[lotLineIndex];
  const easement = findEasement(plan.site, lotLineIndex);
  const [typedStreetName, setTypedStreetName] = useState<string | null>(null);
  // The name is saved on leaving, so that typing it is one undo step.
  const leaveSheet = (nextSheet: SheetRequest | null): void => {
    if (typedStreetName !== null) {
      applyEdit(editor, setStreetName(plan, lotLineIndex, typedStreetName));
    }
    editor.store.setState({ sheet: nextSheet });
  };
  return (
    <Sheet title={`Lot line, ${formatLength(lengthFt)}`} onClose={() => leaveSheet(null)}>
      <View style={styles.preview}>
        <PlanView job={editor.job} selectedEdges={listPathEdges(path)} isCompact />
      </View>
      <ChoiceGroup
        label="What is on the other side?"
        options={ROLE_OPTIONS}
        value={lotLine.role}
        onChange={(role) => applyEdit(editor, setLotLineRole(plan, lotLineIndex, role))}
      />
      {(lotLine.role === 'front' || lotLine.role === 'street_side') && (
        <Field
          label="Street name"
          defaultValue={lotLine.streetName ?? ''}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setTypedStreetName}
        />
      )}
      <ListCard>
        <ListRow
          title="Easement"
          detail={easement ? `${formatFeet(easement.widthFt)} wide` : 'None marked'}
          onPress={() => leaveSheet({ kind: 'easement', lotLineIndex })}
        />
      </ListCard>
      <Button label="Done" onPress={() => leaveSheet(null)} />
    </Sheet>
  );
}

export function EasementSheet({ editor, lotLineIndex }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const easement = findEasement(plan.site, lotLineIndex);
  const saveWidth = (widthFt: number | null, showError?: (message: string) => void): void => {
    if (applyEdit(editor, setEasement(plan, lotLineIndex, widthFt), showError)) closeSheet(editor);
  };
  return (
    <LengthsSheet
      title="Easement"
      message="A strip along this lot line that a utility or the city may use. Your deed or survey gives its width."
      fields={[{ label: 'Width', valueFt: easement?.widthFt, presetsFt: EASEMENT_PRESETS_FT }]}
      onSubmit={([widthFt], showError) => saveWidth(widthFt, showError)}
      onClose={() => closeSheet(editor)}
    >
      {easement && (
        <Button label="Remove easement" variant="destructive" onPress={() => saveWidth(null)} />
      )}
    </LengthsSheet>
  );
}

const styles = StyleSheet.create({ preview: { height: 168 } });
