import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function getStartOfDay(dayOffset = 0): number {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset).getTime();
}

/** The timestamp at which the current day began. It changes at midnight, or on return to the app. */
export function useToday(): number {
  const [today, setToday] = useState(() => getStartOfDay());
  useEffect(() => {
    const updateToday = (): void => setToday(getStartOfDay());
    const timer = setTimeout(updateToday, getStartOfDay(1) - Date.now());
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [today]);
  return today;
}
