import type { ComponentProps, ReactElement } from 'react';

import type { PlanEditor, PlanEditorState } from '../editor';
import { SurveyLayer } from '../SurveyLayer';
import { PlanCanvas } from './PlanCanvas';

type Props<State extends PlanEditorState> = ComponentProps<typeof PlanCanvas> & {
  editor: PlanEditor<State>;
  surveyUri?: string | null;
};

/** An editor's canvas, with the survey under its `children`. */
export function EditorCanvas<State extends PlanEditorState>({
  editor,
  surveyUri,
  children,
  ...canvasProps
}: Props<State>): ReactElement {
  const { layout } = canvasProps;
  const { survey } = editor.job.property.site;
  return (
    <PlanCanvas {...canvasProps}>
      {survey && surveyUri && (
        <SurveyLayer
          survey={survey}
          uri={surveyUri}
          bounds={layout.drawingBounds}
          scale={layout.viewport.scale}
        />
      )}
      {children}
    </PlanCanvas>
  );
}
