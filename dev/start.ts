/** `npm run dev [-- --offline] [--parcel-directory DIRECTORY]`: starts the API, Expo and the preview. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import {
  EXPO_OFFLINE_ENVIRONMENT,
  getPreviewEnvironment,
  PYTHON_PATH,
  SERVER_ENVIRONMENT,
} from './environment';
import { waitUntilListening } from './ports';
import { checkPorts, checkPrerequisites, prepareDatabase, runCommand } from './prerequisites';

const PORTS = { api: 8000, phone: 8081, preview: 8082, pdf: 8083 };
const LOOPBACK_ADDRESS = '127.0.0.1';

/** The address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ??
    LOOPBACK_ADDRESS
  );
}

const { offline: isOffline, 'parcel-directory': parcelDirectory } = parseArgs({
  options: { offline: { type: 'boolean' }, 'parcel-directory': { type: 'string' } },
}).values;
const host = isOffline ? LOOPBACK_ADDRESS : getLanAddress();
const apiUrl = `http://${host}:${PORTS.api}`;

const COMMANDS = [
  {
    name: 'api',
    command: `"${PYTHON_PATH}" dev/api_server.py --port ${PORTS.api} ${isOffline ? '--offline' : ''}`,
    // The path goes in the environment, so that it needs no shell quoting.
    env: { ...SERVER_ENVIRONMENT, PARCEL_DIRECTORY: parcelDirectory },
  },
  { name: 'pdf', command: `tsx dev/pdfServer.ts ${PORTS.pdf}` },
  {
    name: 'preview',
    command: `expo start dev/preview --localhost --port ${PORTS.preview}`,
    env: getPreviewEnvironment(PORTS),
  },
  {
    name: 'phone',
    command: `expo start ${isOffline ? '--localhost' : '--lan'} --port ${PORTS.phone}`,
    env: {
      ...(isOffline && EXPO_OFFLINE_ENVIRONMENT),
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    // Expo prints its QR code only when it has the terminal.
    raw: true,
  },
];

function printSummary(): void {
  console.log(
    `\nSample addresses (any other ${isOffline ? 'is not found' : 'goes to the live services'}):`,
  );
  runCommand(PYTHON_PATH, ['dev/api_server.py', '--list-samples']);
  if (parcelDirectory) {
    console.log(
      `Any site address in ${parcelDirectory}, followed by a covered city, is found too.`,
    );
  }
  console.log(`
Browser preview  http://localhost:${PORTS.preview}
Phone            http://${host}:${PORTS.phone} (in a development build)
API              ${apiUrl}
`);
}

async function startServers(): Promise<void> {
  checkPrerequisites();
  await checkPorts(Object.values(PORTS));
  prepareDatabase();
  const { result } = concurrently(COMMANDS, { killOthersOn: ['failure', 'success'] });
  result.catch(() => process.exit(1));
  // The summary comes last, so that the servers' startup logs do not scroll it away.
  await Promise.all(Object.values(PORTS).map(waitUntilListening));
  printSummary();
}

void startServers();
