import { crc32, deflateSync } from 'node:zlib';

import { createCanvas } from '@napi-rs/canvas';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

export function createImage(format: ImageFormat, widthPx = 64, heightPx = 48): Promise<Buffer> {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  context.fillStyle = 'teal';
  context.fillRect(0, 0, widthPx / 2, heightPx);
  return format === 'png' ? canvas.encode(format) : canvas.encode(format, 80);
}

function encodePngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A transparent PNG of 8 bytes a pixel, which a canvas cannot encode. */
export function create16BitPng(widthPx: number, heightPx: number): Buffer {
  const [bitDepth, rgbaColorType] = [16, 6];
  const header = Buffer.from([...Buffer.alloc(8), bitDepth, rgbaColorType, 0, 0, 0]);
  header.writeUInt32BE(widthPx);
  header.writeUInt32BE(heightPx, 4);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', deflateSync(Buffer.alloc((1 + 8 * widthPx) * heightPx))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** `fields` may override `byteCount`. A field whose value is undefined is left out. */
export function createImageForm(fields: object, file: Uint8Array): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ byteCount: file.length, ...fields })) {
    if (value !== undefined) form.append(name, formatText(value));
  }
  form.append('file', new Blob([Buffer.from(file)]), 'image');
  return form;
}

/** A JSON value as the text of a form field or a URL parameter. */
export function formatText(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}
