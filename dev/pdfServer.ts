/** Prints and rasterizes PDFs for the browser preview. Usage: tsx dev/pdfServer.ts PORT */
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS, printHtml } from './chromium';
import { rasterizePdf } from './rasterize';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

// Chromium exits with this process; Playwright's own handler would keep the server listening.
const browserPromise = chromium.launch({ ...LAUNCH_OPTIONS, handleSIGTERM: false });

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const origin = request.headers.origin ?? '';
  if (!LOOPBACK_ORIGIN.test(origin)) {
    response.writeHead(403).end('The Origin header must be a loopback address.');
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  response.setHeader('Access-Control-Allow-Headers', 'content-type');
  if (request.method !== 'POST') {
    response.end();
    return;
  }
  const [browser, body] = await Promise.all([browserPromise, buffer(request)]);
  if (request.url === '/print') response.end(await printHtml(browser, body.toString()));
  else response.end(JSON.stringify(await rasterizePdf(browser, body)));
}

createServer((request, response) => {
  handleRequest(request, response).catch((error: unknown) => {
    console.error(error);
    response.writeHead(500).end();
  });
}).listen(Number(process.argv[2]), '127.0.0.1');
