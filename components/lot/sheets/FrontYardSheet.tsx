import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { formatMeasuredInput, lengthSchema } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getPlan } from '@/lib/model/job';
import { setFrontYardDepth } from '@/lib/plan/siteEdits';
import { computeYardZones } from '@/lib/site/yardZones';

import { applyEdit } from '../editor/commands';
import { closeSheet } from '@/components/plan/editor';
import type { LotEditorProps } from '../editor/store';
import { PrefilledField } from './fields';

const formSchema = z.object({ depth: lengthSchema.optional() });

/** The front yard line follows the house until a depth is typed. */
export function FrontYardSheet({ editor }: LotEditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const frontYard = computeYardZones(plan.site).frontYards.at(0);
  const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(formSchema) });
  const submitForm = handleSubmit(({ depth = plan.site.frontYardDepthFt }) => {
    applyEdit(editor, setFrontYardDepth(plan, depth), (message) => setError('depth', { message }));
  });
  return (
    <Sheet
      title="Front yard depth"
      onClose={() => closeSheet(editor)}
      onSave={submitForm}
      footer={
        plan.site.frontYardDepthFt !== null && (
          <Button
            label="Follow the house"
            variant="plain"
            onPress={() => applyEdit(editor, setFrontYardDepth(plan, null))}
          />
        )
      }
    >
      <Text color="textMuted">Usually from the front lot line to the house.</Text>
      <PrefilledField
        control={control}
        name="depth"
        label="Depth"
        prefill={frontYard ? formatMeasuredInput(frontYard.depthFt) : ''}
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
