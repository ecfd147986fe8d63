import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export const SERVER_ENVIRONMENT = {
  PYTHONPATH: SERVER_DIRECTORY,
  DATABASE_URL:
    process.env.DATABASE_URL ?? 'postgresql://cornerpost:cornerpost@localhost:5432/cornerpost',
};

/** Keeps the Expo CLI off the network. Without the last variable it downloads React Native DevTools. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function getPreviewEnvironment(ports: { api: number; pdf: number }): Record<string, string> {
  return {
    ...EXPO_OFFLINE_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: `http://127.0.0.1:${ports.api}`,
    EXPO_PUBLIC_PDF_SERVER_URL: `http://127.0.0.1:${ports.pdf}`,
  };
}
