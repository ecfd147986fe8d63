import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PlanEditor, PlanEditorState } from '../editor';
import { SurveyLayer } from '../SurveyLayer';
import { DragReadout } from './DragReadout';
import { PlanCanvas } from './PlanCanvas';
import type { CanvasLayout } from './useCanvasLayout';

type EditorProps<State extends PlanEditorState> = {
  editor: PlanEditor<State>;
  layout: CanvasLayout;
};

/** Subscribes by itself, so that a drag frame does not render the canvas. */
function EditorReadout<State extends PlanEditorState>({
  editor,
  layout,
}: EditorProps<State>): ReactElement | null {
  const readout = useStore(editor.store, (state) => state.dragFrame ?? state.heldItem);
  return readout ? <DragReadout {...readout} layout={layout} /> : null;
}

type Props<State extends PlanEditorState> = EditorProps<State> &
  ComponentProps<typeof PlanCanvas> & { surveyUri?: string | null };

/** An editor's canvas, with the survey under its `children` and a drag's measurements over them. */
export function EditorCanvas<State extends PlanEditorState>({
  editor,
  surveyUri,
  children,
  ...canvasProps
}: Props<State>): ReactElement {
  const { layout } = canvasProps;
  const { survey } = editor.job.property.site;
  return (
    <>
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
      <EditorReadout editor={editor} layout={layout} />
    </>
  );
}
