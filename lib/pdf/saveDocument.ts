import { copyStringIntoBuffer, type PDFDocument, PDFRawStream, PDFStream } from '@cantoo/pdf-lib';

/** pdf-lib writes a stream one byte at a time, which is most of a build's time without a JIT. */
class BulkCopiedStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor({ dict, contents }: PDFRawStream) {
    super(dict);
    this.contents = contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    return offset + copyStringIntoBuffer('\nendstream', buffer, offset) - startOffset;
  }
}

/** Serializes `document`, whose streams cannot be read afterward. */
export async function saveDocument(document: PDFDocument): Promise<Uint8Array> {
  // An embedded photo has no stream until the document is flushed.
  await document.flush();
  const { context } = document;
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) context.assign(reference, new BulkCopiedStream(object));
  }
  return document.save({
    useObjectStreams: false,
    updateFieldAppearances: false,
    objectsPerTick: Infinity,
  });
}
