// Every color here is six-digit hexadecimal, such as "#D2A56D".

/** Red, green and blue, from 0 to 255. */
export function listChannels(hex: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
}

/** Mixes `hex` with white for a positive `amount`, and with black for a negative one, up to 1. */
export function shadeColor(hex: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  const channels = listChannels(hex).map((channel) =>
    Math.round(channel + (target - channel) * Math.abs(amount)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
