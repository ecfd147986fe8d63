import {
  ParseSpeeds,
  type PDFContext,
  PDFDocument,
  PDFName,
  PDFObjectStreamParser,
  PDFRawStream,
  PDFXRefStreamParser,
} from '@cantoo/pdf-lib';

import { BYTES_PER_MEGABYTE } from '@/lib/text/fileSize';

import { decodeStream } from './decodeStream';
import { repairDecryptedStrings } from './decryptedStrings';
import { PdfRefusal, TOO_COMPLEX_CAUSE } from './documentError';
import { MAX_STRUCTURE_MEGABYTES } from './limits';

/** What each file may still decode while it is parsed. Negative once it has exceeded the limit. */
const remainingBytesByContext = new WeakMap<PDFContext, number>();

function decodeWithinLimit(stream: PDFRawStream): PDFRawStream {
  const { context } = stream.dict;
  const remainingBytes =
    remainingBytesByContext.get(context) ?? MAX_STRUCTURE_MEGABYTES * BYTES_PER_MEGABYTE;
  const bytes = decodeStream(stream, remainingBytes);
  remainingBytesByContext.set(context, bytes ? remainingBytes - bytes.length : -1);
  if (!bytes) throw new PdfRefusal(TOO_COMPLEX_CAUSE);
  const dictionary = stream.dict.clone();
  dictionary.delete(PDFName.of('Filter'));
  return PDFRawStream.of(dictionary, bytes);
}

// pdf-lib has no option that bounds the streams which it decodes while parsing, and it decrypts
// them itself, so the limit is applied in its two public factories.
const { forStream: createObjectStreamParser } = PDFObjectStreamParser;
const { forStream: createXRefStreamParser } = PDFXRefStreamParser;
PDFObjectStreamParser.forStream = (stream, shouldWaitForTick) =>
  createObjectStreamParser(decodeWithinLimit(stream), shouldWaitForTick);
PDFXRefStreamParser.forStream = (stream) => createXRefStreamParser(decodeWithinLimit(stream));

/** The empty password opens a PDF that is encrypted only against editing. */
export async function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  const document = await PDFDocument.load(bytes, {
    password: '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  // The parser skips an object that throws, so an exceeded limit is reported here.
  if ((remainingBytesByContext.get(document.context) ?? 0) < 0)
    throw new PdfRefusal(TOO_COMPLEX_CAUSE);
  repairDecryptedStrings(document);
  return document;
}
