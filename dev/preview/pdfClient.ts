/** Calls dev/pdfServer.ts, which stands in for the phone's printer and PDF renderer. */
export async function postToPdfServer(
  path: '/print' | '/rasterize',
  body: BodyInit,
): Promise<Response> {
  const response = await fetch(process.env.EXPO_PUBLIC_PDF_SERVER_URL + path, {
    method: 'POST',
    body,
  });
  if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}.`);
  return response;
}
