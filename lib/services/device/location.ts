import * as Location from 'expo-location';

import type { LocationResult } from '../types';
import { applyTimeout } from './timeout';

/** Neither expo-location's position request nor its geocoder takes a timeout. */
export const LOCATION_TIMEOUT_MS = 20_000;

/** An approximate-location grant is off by kilometers, and would give another street's address. */
const MAX_ERROR_RADIUS_METERS = 200;

const UNAVAILABLE: LocationResult = { status: 'unavailable' };

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

async function geocodeCurrentPosition(): Promise<LocationResult> {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  if ((coords.accuracy ?? 0) > MAX_ERROR_RADIUS_METERS) return UNAVAILABLE;
  const [match] = await Location.reverseGeocodeAsync(coords);
  if (!match?.street) return UNAVAILABLE;
  const streetLine = joinParts([match.streetNumber, match.street], ' ');
  const regionLine = joinParts([match.region, match.postalCode], ' ');
  return { status: 'found', address: joinParts([streetLine, match.city, regionLine], ', ') };
}

export async function getCurrentAddress(): Promise<LocationResult> {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied', canAskAgain };
  // Rejects when location is off, there is no fix, or the system geocoder is absent or offline.
  return applyTimeout(geocodeCurrentPosition(), LOCATION_TIMEOUT_MS).catch(() => UNAVAILABLE);
}
