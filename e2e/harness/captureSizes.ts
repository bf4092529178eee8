import type { Phone } from './phone';
import { PHONE_SIZES } from './phoneSizes';

/** Captures both phone sizes once `text` is shown, scrolled to it. */
export async function captureAtBothSizes(phone: Phone, name: string, text: string | RegExp) {
  const element = phone.page.getByText(text).filter({ visible: true }).first();
  for (const [suffix, size] of [...PHONE_SIZES].reverse()) {
    await phone.page.setViewportSize(size);
    await element.scrollIntoViewIfNeeded();
    await phone.captureScreen(name + suffix);
  }
}
