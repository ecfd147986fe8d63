import { PDFDocument } from '@cantoo/pdf-lib';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { loadJobs } from '@/lib/jobs/lifecycle';
import { buildDocument } from '@/lib/packet/buildDocument';
import { loadPreferences } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import { diskFonts } from '@/test/fakes/fonts';
import { renderBlankPdf } from '@/test/fakes/printer';
import { resetJobStore } from '@/test/fixtures/resetJobStore';

export const storage = jest.mocked(AsyncStorage);

/** Discards everything in memory without flushing, and reads storage again. */
export async function reloadStore() {
  resetJobStore();
  await loadPreferences();
  await loadJobs();
}

export async function clearStorage() {
  await flushWrites();
  await storage.clear();
  await reloadStore();
}

export function runWithFullStorage(task: () => Promise<unknown>) {
  return storage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    task,
  );
}

/** Builds the whole packet on a printer of blank pages. `text` is all that was printed or merged. */
export async function buildPacketText(job, files, options = {}) {
  const printedHtml = [];
  const renderPdf = (html: string) => {
    printedHtml.push(html);
    return renderBlankPdf(html);
  };
  const cache = createMemoryFiles();
  const { path, warnings } = await buildDocument(
    job,
    { files, cache, fonts: diskFonts, printer: { renderPdf } },
    { request: { kind: 'everything' }, prices: {}, date: new Date(2027, 0, 9), ...options },
  );
  const document = await PDFDocument.load(await cache.readBytes(path));
  const pageTexts = document
    .getPages()
    .flatMap((page) => page.extractContents())
    .flatMap((item) => (item.kind === 'text' ? item.getText() : []));
  return { text: [path, document.getTitle(), ...printedHtml, ...pageTexts].join('\n'), warnings };
}
