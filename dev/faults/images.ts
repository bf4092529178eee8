import { createCanvas } from '@napi-rs/canvas';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

export function createImage(format: ImageFormat, widthPx = 64, heightPx = 48): Promise<Buffer> {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  context.fillStyle = 'teal';
  context.fillRect(0, 0, widthPx / 2, heightPx);
  return format === 'png' ? canvas.encode(format) : canvas.encode(format, 80);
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
