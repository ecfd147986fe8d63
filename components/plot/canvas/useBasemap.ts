import { useCallback, useEffect, useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import type { Viewport } from '@/lib/drawing/viewport';
import { getMapCamera } from '@/lib/drawing/viewportCamera';
import type { Origin } from '@/lib/geometry/projection';
import { useServices } from '@/lib/services/context';
import type { MapViewProps } from '@/lib/services/map';
import { useIsOnline } from '@/lib/services/useIsOnline';
import { setPreference, usePreference } from '@/lib/storage/preferences';

import { PREFERS_IMAGERY } from '../preferences';

const TILE_TIMEOUT_MS = 10_000;
/** Google's highest level. The map reports a lower limit where its imagery has less detail. */
const MAX_MAP_ZOOM = 21;
/** Magnifying the map also magnifies its attribution, which must fit the view. */
const MAX_MAGNIFICATION = 3;

export type MapState = Omit<MapViewProps, 'padding'> & {
  magnification: number;
  /** A change remounts the map, which requests its tiles again. */
  retryCount: number;
};

export type Basemap = {
  /** Null while no map is mounted. The grid covers a mounted map until its tiles load. */
  map: MapState | null;
  isImageryVisible: boolean;
  /** Why the grid shows although imagery is preferred. */
  fallbackNote?: string;
  /** Undefined when this job or this build has no imagery. */
  toggleImagery?: () => void;
};

export function useBasemap(origin: Origin | null, viewport: Viewport): Basemap {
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

  if (!origin || !MapView) return { map: null, isImageryVisible: false };
  const { camera, magnification } = getMapCamera(origin, viewport, maxZoom);
  const isTooClose = magnification > MAX_MAGNIFICATION;

  const getFallbackNote = (): string | undefined => {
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
  const toggleImagery = (): void => {
    if (!isOnline) showToast('Satellite imagery needs a connection.');
    else if (tileStatus === 'timedOut') retryTiles();
    else if (prefersImagery && isTooClose) showToast('Zoom out to see the imagery.');
    else setPreference(PREFERS_IMAGERY, !prefersImagery);
  };

  return {
    map: isRequested
      ? { retryCount, camera, magnification, onTilesLoaded, onZoomClamped: setMaxZoom }
      : null,
    isImageryVisible: isRequested && tileStatus === 'loaded' && !isTooClose,
    fallbackNote: getFallbackNote(),
    toggleImagery,
  };
}
