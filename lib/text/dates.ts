/** "January 9, 2027". */
export function formatLongDate(date: Date): string {
  return date.toLocaleDateString('en-US', { month: 'long', day: 'numeric', year: 'numeric' });
}

/** "Today", "Jan 6", or "Dec 18, 2026" when the year differs from that of `now`. */
export function formatShortDate(date: Date, now: Date): string {
  if (date.toDateString() === now.toDateString()) return 'Today';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year });
}
