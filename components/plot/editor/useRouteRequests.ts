import { fitToPlan } from '@/components/plan/editor';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { getPlan } from '@/lib/model/job';
import { listSegments } from '@/lib/plan/segments';
import { findSiteCheck } from '@/lib/plan/siteChecks/listSiteChecks';
import { evaluateRules } from '@/lib/rules/evaluateRules';

import { selectTool } from './commands';
import type { Editor } from './store';

type RouteParams = { checkId?: string };

const CHECK_MARGIN_FT = 10;

function showCheck(editor: Editor, checkId: string): void {
  const check =
    evaluateRules(editor.job).find(({ id }) => id === checkId) ??
    findSiteCheck(getPlan(editor.job), checkId);
  if (!check) return;
  editor.store.setState({ checkId });
  const points = listSegments(getPlan(editor.job))
    .filter((segment) => check.segmentIds.includes(segment.id))
    .flatMap(({ start, end }) => [start, end]);
  if (points.length === 0) return;
  const bounds = expandBounds(getBounds(points), CHECK_MARGIN_FT);
  editor.store.setState({ view: { kind: 'fitted', bounds } });
}

/** Applies the route's `checkId`, then clears it so that the same request can recur. */
export function useRouteRequests(editor: Editor): void {
  const navigation = useNavigation<{ setParams: (params: RouteParams) => void }>();
  const { checkId } = useLocalSearchParams<RouteParams>();
  const applyRequest = useEffectEvent(() => {
    selectTool(editor, 'post');
    fitToPlan(editor);
    if (checkId) showCheck(editor, checkId);
    navigation.setParams({ checkId: undefined });
  });
  useEffect(() => {
    if (checkId) applyRequest();
  }, [checkId]);
}
