import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { GpxCollector } from './gpxCollector';
import type { GpxDocument } from './gpxDocument';
import { GpxError, MAX_GPX_BYTES } from './gpxError';
import { visitXmlSlices } from './xmlSlices';
import { yieldToEventLoop } from './yieldToEventLoop';

const DECODE_CHUNK_BYTES = 256 * 1024;
/** The root element must start within this many characters. */
const MAX_PROLOG_LENGTH = 65_536;

export interface ParseGpxOptions {
  /** Receives the fraction read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Stops the parse at the next slice, which then rejects. */
  signal?: AbortSignal;
}

/** Reads a GPX file without blocking the UI thread. Rejects with a `GpxError`. */
export async function parseGpx(
  bytes: Uint8Array,
  { onProgress, signal }: ParseGpxOptions = {},
): Promise<GpxDocument> {
  if (bytes.length > MAX_GPX_BYTES) throw new GpxError('tooLarge');
  const xml = await decodeText(bytes);
  validateProlog(xml);
  const collector = new GpxCollector();
  for (const fraction of visitXmlSlices(xml, collector)) {
    if (signal?.aborted) throw new Error('parseGpx was aborted through its signal');
    onProgress?.(fraction);
    await yieldToEventLoop();
  }
  onProgress?.(1);
  return collector.createDocument();
}

async function decodeText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    if (offset > 0) await yieldToEventLoop();
    text += decoder.decode(bytes.subarray(offset, offset + DECODE_CHUNK_BYTES), { stream: true });
  }
  return text;
}

function validateProlog(xml: string): void {
  const head = xml.slice(0, MAX_PROLOG_LENGTH);
  if (head.trim() === '') throw new GpxError('empty');
  const rootIndex = head.search(/<([\w.-]+:)?gpx[\s/>]/);
  if (rootIndex === -1) throw new GpxError('notGpx');
  if (head.lastIndexOf('<!ENTITY', rootIndex) !== -1) throw new GpxError('entityDeclaration');
}
