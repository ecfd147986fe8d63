import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Bounds } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { getPointAtFraction } from '@/lib/geometry/segment';
import type { Survey } from '@/lib/model/site';
import { useServices } from '@/lib/services/context';
import { listPageCorners } from '@/lib/site/survey';

/** The page keeps this layout size at every zoom, so that it is decoded once. In points. */
const LONG_EDGE = 1500;

function reportFailure(): void {
  showToast('Your survey can’t be shown. Add it again under Lot.');
}

const SurveyPage = memo(function SurveyPage({ kind, uri }: Pick<Survey, 'kind'> & { uri: string }) {
  const { PdfViewer } = useServices();
  return kind === 'pdf' ? (
    <PdfViewer key={uri} uri={uri} isSinglePage onError={reportFailure} />
  ) : (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="stretch"
      // With any other method, Android halves a local image that exceeds 2,048 pixels.
      resizeMethod="none"
      accessibilityIgnoresInvertColors
      onError={reportFailure}
      style={styles.image}
    />
  );
});

type Props = { survey: Survey; uri: string; bounds: Bounds; scale: number; opacity?: number };

/** Positions the survey's page in a parent that shows the canvas-space `bounds`. */
export function SurveyLayer({ survey, uri, bounds, scale, opacity = 0.7 }: Props): ReactElement {
  const [topLeft, topRight, bottomRight] = listPageCorners(survey).map(createToCanvas(scale));
  const center = getPointAtFraction({ start: topLeft, end: bottomRight }, 0.5);
  const layoutScale = LONG_EDGE / Math.max(survey.width, survey.height);
  const [width, height] = [survey.width * layoutScale, survey.height * layoutScale];
  const transform = [
    { translateX: center.x - bounds.minX - width / 2 },
    { translateY: center.y - bounds.minY - height / 2 },
    { rotate: `${Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x)}rad` },
    { scale: getDistance(topLeft, topRight) / width },
  ];
  return (
    <View testID="survey" style={[styles.page, { width, height, opacity, transform }]}>
      <SurveyPage kind={survey.kind} uri={uri} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0 },
  image: { width: '100%', height: '100%' },
});
