import * as Location from 'expo-location';

import type { LocationResult } from '../types';

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export async function getCurrentAddress(): Promise<LocationResult> {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied', canAskAgain };
  try {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const [match] = await Location.reverseGeocodeAsync(coords);
    if (!match?.street) return { status: 'unavailable' };
    const streetLine = joinParts([match.streetNumber, match.street], ' ');
    const regionLine = joinParts([match.region, match.postalCode], ' ');
    return { status: 'found', address: joinParts([streetLine, match.city, regionLine], ', ') };
  } catch {
    // Location services are off, there is no fix, or the system geocoder is absent or offline.
    return { status: 'unavailable' };
  }
}
