type Attributes = Record<string, string | number>;
/** A string becomes a text node, never markup. `false` and null are skipped. */
export type Child = Node | string | false | null;

function populateElement<Target extends Element>(
  element: Target,
  attributes: Attributes,
  children: Child[],
): Target {
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
  replaceContent(element, ...children);
  return element;
}

export function replaceContent(element: Element, ...children: Child[]): void {
  element.replaceChildren(...children.filter((child) => child !== false && child !== null));
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Attributes = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  return populateElement(document.createElement(tag), attributes, children);
}

export function createSvgElement(
  tag: keyof SVGElementTagNameMap,
  attributes: Attributes,
  ...children: Child[]
): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tag);
  return populateElement(element, attributes, children);
}

/** `path` is an export of `@mdi/js`. */
export function createIcon(path: string): SVGElement {
  return createSvgElement(
    'svg',
    { class: 'icon', viewBox: '0 0 24 24', 'aria-hidden': 'true' },
    createSvgElement('path', { d: path }),
  );
}

export function createButton(
  attributes: Attributes,
  onClick: () => void,
  ...children: Child[]
): HTMLButtonElement {
  const button = createElement('button', { type: 'button', ...attributes }, ...children);
  button.addEventListener('click', onClick);
  return button;
}

export function createIconButton(
  label: string,
  iconPath: string,
  onClick: () => void,
): HTMLButtonElement {
  return createButton({ class: 'icon-button', 'aria-label': label }, onClick, createIcon(iconPath));
}

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id "${id}".`);
  return element;
}

/** Leaves equal text alone, so that a screen reader does not announce it again. */
export function setText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}
