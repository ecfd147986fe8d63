/** The server's address, which Expo inlines from the environment at build time. */
export function getApiBaseUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  return url;
}
