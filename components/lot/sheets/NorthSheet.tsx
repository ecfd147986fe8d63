import { type ReactElement, useState } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Sheet } from '@/components/ui/Sheet';
import { getPlan } from '@/lib/model/job';
import { setNorth } from '@/lib/plan/lotReplacement';
import { COMPASS_NAMES, getNorthFromStreet } from '@/lib/site/compass';
import { getSurveyUpDirection } from '@/lib/site/survey';

import { applyEdit } from '../editor/commands';
import { closeSheet } from '@/components/plan/editor';
import type { LotEditorProps } from '../editor/store';

const STREET_OPTIONS = COMPASS_NAMES.map((label, value) => ({ label, value }));
const SURVEY_OPTIONS = [{ label: 'North is straight up', value: 'survey' }] as const;

/** For a lot that came with no north: the plot plan draws its arrow only once it is known. */
export function NorthSheet({ editor }: LotEditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const { lot, survey } = plan.site;
  const [choice, setChoice] = useState<number | 'survey' | null>(null);
  const handleSave = (): void => {
    const north =
      choice === 'survey'
        ? survey && getSurveyUpDirection(survey)
        : choice !== null && lot && getNorthFromStreet(lot, choice);
    applyEdit(editor, north ? setNorth(plan, north) : plan);
  };
  return (
    <Sheet title="Which way is north?" onClose={() => closeSheet(editor)} onSave={handleSave}>
      {survey && (
        <ChoiceGroup<typeof choice>
          label="On the survey"
          options={SURVEY_OPTIONS}
          value={choice}
          onChange={setChoice}
        />
      )}
      <ChoiceGroup<typeof choice>
        label="From the house, the street is to the"
        options={STREET_OPTIONS}
        maxColumnCount={4}
        value={choice}
        onChange={setChoice}
      />
    </Sheet>
  );
}
