import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFObjectCopier,
  PDFPage,
} from '@cantoo/pdf-lib';

import { lookUp, readText } from './pdfObjects';

function readList(dictionary: PDFDict | undefined, ...keys: string[]): PDFObject[] {
  const list = lookUp(dictionary, ...keys);
  return list instanceof PDFArray ? list.asArray() : [];
}

function readSetting({ catalog }: PDFDocument, key: string): PDFObject[] {
  return readList(catalog, 'OCProperties', 'D', key);
}

/** References to the layers of `document` that are off when it is opened. */
export function listHiddenLayers(document: PDFDocument): PDFObject[] {
  const { catalog } = document;
  if (readText(lookUp(catalog, 'OCProperties', 'D', 'BaseState')) !== 'OFF')
    return readSetting(document, 'OFF');
  return readList(catalog, 'OCProperties', 'OCGs').filter(
    (layer) => !readSetting(document, 'ON').includes(layer),
  );
}

/** Adds the layers of `source` to `document`, each as visible as it was. An unlisted layer would show. */
function mergeLayers(document: PDFDocument, source: PDFDocument, copier: PDFObjectCopier): void {
  const layers = readList(source.catalog, 'OCProperties', 'OCGs');
  if (layers.length === 0) return;
  const hiddenLayers = listHiddenLayers(source);
  const properties = document.context.obj({
    OCGs: [...readList(document.catalog, 'OCProperties', 'OCGs'), ...layers.map(copier.copy)],
    D: {
      OFF: [...readSetting(document, 'OFF'), ...hiddenLayers.map(copier.copy)],
      // The rules by which a layer shows only on screen or only in print.
      AS: [...readSetting(document, 'AS'), ...readSetting(source, 'AS').map(copier.copy)],
    },
  });
  document.catalog.set(PDFName.of('OCProperties'), properties);
}

/** Copies the pages of `source` into `document`, from `pageIndex` on, and returns the copies. */
export async function insertPages(
  document: PDFDocument,
  source: PDFDocument,
  pageIndex = document.getPageCount(),
  sourceIndexes = source.getPageIndices(),
): Promise<PDFPage[]> {
  await source.flush();
  const copier = PDFObjectCopier.for(source.context, document.context);
  mergeLayers(document, source, copier);
  return sourceIndexes.map((sourceIndex, index) => {
    const copy = copier.copy(source.getPage(sourceIndex).node);
    return document.insertPage(
      pageIndex + index,
      PDFPage.of(copy, document.context.register(copy), document),
    );
  });
}
