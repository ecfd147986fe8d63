import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getPlan } from '@/lib/model/job';
import { setPlanHeight } from '@/lib/plan/segmentEdits';
import { getClearOffset } from '@/lib/rules/limits';
import { useIsWide } from '@/lib/theme/hooks';

import { applyEdit, closeSheet, openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { FenceSettings } from './FenceSettings';
import { LengthsSheet } from './LengthsSheet';

const OFFSET_PRESETS_FT = [0, 0.5, 1, 2, 5];

export function SettingsSheet({ editor }: EditorProps): ReactElement {
  return (
    <Sheet title="Your fence" onClose={() => closeSheet(editor)}>
      <FenceSettings editor={editor} />
      <Button label="Done" onPress={() => closeSheet(editor)} />
    </Sheet>
  );
}

export function HeightSheet({ editor }: EditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const isWide = useIsWide();
  const returnToSettings = (): void =>
    isWide ? closeSheet(editor) : openSheet(editor, { kind: 'settings' });
  return (
    <LengthsSheet
      title="Fence height"
      fields={[{ label: 'Height in feet', valueFt: plan.heightFt }]}
      onSubmit={([heightFt], showError) => {
        if (applyEdit(editor, setPlanHeight(plan, heightFt), showError)) returnToSettings();
      }}
      onClose={returnToSettings}
    />
  );
}

export function OffsetSheet({ editor }: EditorProps): ReactElement {
  const { job, store } = editor;
  const valueFt = store.getState().lotLineOffsetFt ?? getClearOffset(job, 'side_rear');
  const saveOffset = (lotLineOffsetFt: number | null): void =>
    store.setState({ lotLineOffsetFt, sheet: null });
  return (
    <LengthsSheet
      title="Distance from the lot line"
      message="The next sides you tap get a fence this far inside your lot."
      fields={[{ label: 'Distance', valueFt, presetsFt: OFFSET_PRESETS_FT }]}
      onSubmit={([offsetFt]) => saveOffset(offsetFt)}
      onClose={() => closeSheet(editor)}
    >
      <Button label="Use the suggested distance" variant="plain" onPress={() => saveOffset(null)} />
    </LengthsSheet>
  );
}
