import { getElement } from '../../dom/elements';

/** Returns a new copy of this page, or null if the server did not send one in time. */
export async function fetchPage(timeoutMs: number): Promise<Document | null> {
  try {
    const response = await fetch(location.href, { signal: AbortSignal.timeout(timeoutMs) });
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    return page.querySelector('[data-region]') ? page : null;
  } catch {
    return null;
  }
}

/** Replaces the regions whose text has changed, so that the others keep their focus and state. */
export function updateRegions(shownPage: Document, nextPage: Document): void {
  document.title = nextPage.title;
  for (const region of Array.from(nextPage.querySelectorAll('[data-region]'))) {
    if (region.textContent === shownPage.getElementById(region.id)?.textContent) continue;
    const { childNodes } = document.importNode(region, true);
    getElement(region.id).replaceChildren(...Array.from(childNodes));
  }
  // "I’ve seen this" covers the alerts of the copy on show.
  const selector = 'input[name="rendered_at_ms"]';
  const renderedAtMs = nextPage.querySelector<HTMLInputElement>(selector)?.value ?? '';
  document.querySelector(selector)?.setAttribute('value', renderedAtMs);
}
