import { useCallback, useEffect, useState } from 'react';

import type { SurveyBasemap } from '@/components/plan/useSurveyBasemap';
import { showToast } from '@/components/ui/Toast';
import { getMapScale } from '@/lib/drawing/viewportCamera';
import type { Origin } from '@/lib/geometry/projection';
import { useServices } from '@/lib/services/context';
import type { MapViewProps } from '@/lib/services/map';
import { useIsOnline } from '@/lib/services/useIsOnline';
import { setPreference, usePreference } from '@/lib/storage/preferences';

import { PREFERS_IMAGERY } from '../preferences';

const TILE_TIMEOUT_MS = 10_000;
/** Google's highest level. The map reports a lower limit where its imagery has less detail. */
const MAX_MAP_ZOOM = 21;

export type MapState = Pick<MapViewProps, 'onTilesLoaded' | 'onZoomClamped'> & {
  origin: Origin;
  maxZoom: number;
  /** A change remounts the map, which requests its tiles again. */
  retryCount: number;
};

export type Basemap = Partial<SurveyBasemap> & {
  /** Null while no map is mounted. The grid covers a mounted map until its tiles load. */
  map: MapState | null;
  isImageryVisible: boolean;
  /** Why the grid shows although imagery is preferred. */
  fallbackNote?: string;
  /** Undefined when this job or this build has no imagery. */
  toggleImagery?: () => void;
};

type Imagery = {
  /** The largest scale that the map can show, in points per foot; undefined without a map. */
  maxScale?: number;
  /** The strip under the footer holds the map's attribution, or else the `fallbackNote`. */
  hasAttributionStrip: boolean;
  getBasemap: (scale: number) => Basemap;
};

export function useImagery(origin: Origin | null): Imagery {
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const prefersImagery = usePreference(PREFERS_IMAGERY);
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  const [maxZoom, setMaxZoom] = useState(MAX_MAP_ZOOM);
  const [retryCount, setRetryCount] = useState(0);
  const onTilesLoaded = useCallback(() => setTileStatus('loaded'), []);

  const isRequested = origin !== null && MapView !== null && prefersImagery && isOnline;
  if (!isRequested && tileStatus !== 'loading') setTileStatus('loading');
  useEffect(() => {
    if (!isRequested || tileStatus !== 'loading') return;
    const timer = setTimeout(() => setTileStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRequested, tileStatus]);

  if (!origin || !MapView) {
    return {
      hasAttributionStrip: false,
      getBasemap: () => ({ map: null, isImageryVisible: false }),
    };
  }
  const maxScale = getMapScale(origin, maxZoom);

  const getFallbackNote = (isTooClose: boolean): string | undefined => {
    if (!prefersImagery) return undefined;
    if (!isOnline) return 'Offline';
    if (tileStatus === 'timedOut') return 'Imagery didn’t load';
    if (tileStatus === 'loading') return 'Loading imagery…';
    return isTooClose ? 'Zoom out for imagery' : undefined;
  };
  const retryTiles = (): void => {
    setTileStatus('loading');
    setRetryCount(retryCount + 1);
  };
  const toggleImagery = (isTooClose: boolean): void => {
    if (!isOnline) showToast('Satellite imagery needs a connection.');
    else if (tileStatus === 'timedOut') retryTiles();
    else if (prefersImagery && isTooClose) showToast('Zoom out to see the imagery.');
    else setPreference(PREFERS_IMAGERY, !prefersImagery);
  };
  const getBasemap = (scale: number): Basemap => {
    // The map is never magnified, because that would also magnify Google's logo.
    const isTooClose = scale > maxScale;
    return {
      map: isRequested
        ? { origin, maxZoom, retryCount, onTilesLoaded, onZoomClamped: setMaxZoom }
        : null,
      isImageryVisible: isRequested && tileStatus === 'loaded' && !isTooClose,
      fallbackNote: getFallbackNote(isTooClose),
      toggleImagery: () => toggleImagery(isTooClose),
    };
  };
  return {
    maxScale: isRequested && tileStatus !== 'timedOut' ? maxScale : undefined,
    hasAttributionStrip: prefersImagery,
    getBasemap,
  };
}
