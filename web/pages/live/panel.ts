import type { MapPadding } from '@adapters/map';
import { max } from 'd3-array';

import { getElement } from '../../dom/elements';

const MIN_DRAG_PX = 8;
const MIN_SWITCH_PX = 40;
const MAX_COLLAPSED_RATIO = 0.52;
const COLLAPSED_PART_SELECTOR =
  '.identity, #connection, .chips, #summary-details, .gallery > :first-child';
const CARD_MAP_MARGIN: MapPadding = { top: 120, right: 48, bottom: 48, left: 48 };
const SIDE_PANEL_MAP_MARGIN = { top: 96, bottom: 64, left: 80 };
/** Of the window's width. It leaves room for the dot's label beside the controls. */
const RIGHT_MARGIN_RATIO = 0.21;
/** Matches the media query in `styles.css`. */
const sidePanelQuery = matchMedia('(min-width: 900px), (min-width: 640px) and (max-height: 500px)');

export interface Panel {
  /** The margins that keep the map's subject clear of the collapsed card and the controls. */
  getMapPadding(): MapPadding;
}

/** The card ends below the last of its parts that leaves room for the map, until it is expanded. */
function measureCollapsedHeight(): number {
  const content = getElement('panel-content');
  const top = getElement('panel').getBoundingClientRect().top - content.scrollTop;
  const maxHeightPx = innerHeight * MAX_COLLAPSED_RATIO;
  const heightsPx = Array.from(
    content.querySelectorAll(COLLAPSED_PART_SELECTOR),
    (part) => part.getBoundingClientRect().bottom - top,
  );
  return max(heightsPx.filter((heightPx) => heightPx <= maxHeightPx)) ?? maxHeightPx;
}

/** Calls `onRelease` with the vertical distance of each drag. A tap is left to be a click. */
function trackDrags(panel: HTMLElement, onRelease: (offsetPx: number) => void): void {
  let startY: number | null = null;
  panel.addEventListener('pointerdown', (event) => {
    startY = sidePanelQuery.matches ? null : event.clientY;
  });
  addEventListener('pointermove', (event) => {
    if (startY === null || Math.abs(event.clientY - startY) < MIN_DRAG_PX) return;
    panel.setPointerCapture(event.pointerId);
    panel.classList.add('dragging');
    panel.style.setProperty('--drag-offset', `${event.clientY - startY}px`);
  });
  const endDrag = (event: PointerEvent): void => {
    if (startY !== null && event.type === 'pointerup') onRelease(event.clientY - startY);
    startY = null;
    panel.classList.remove('dragging');
    panel.style.removeProperty('--drag-offset');
  };
  addEventListener('pointerup', endDrag);
  addEventListener('pointercancel', endDrag);
}

/** On a narrow screen the panel is a card that drags up. `onResize` reports a new layout. */
export function createPanel(onResize: () => void): Panel {
  const [root, panel, handle] = [
    getElement('live'),
    getElement('panel'),
    getElement('panel-handle'),
  ];
  const content = getElement('panel-content');

  function setExpanded(isExpanded: boolean): void {
    panel.classList.toggle('expanded', isExpanded);
    handle.setAttribute('aria-expanded', String(isExpanded));
    handle.setAttribute('aria-label', isExpanded ? 'Show less' : 'Show more');
    if (!isExpanded) content.scrollTop = 0;
  }
  handle.addEventListener('click', () => setExpanded(!panel.classList.contains('expanded')));
  content.addEventListener('focusin', ({ target }) => {
    if (target instanceof Element && target.matches(':focus-visible')) setExpanded(true);
  });
  content.addEventListener('wheel', ({ deltaY }) => deltaY > 0 && setExpanded(true), {
    passive: true,
  });
  panel.addEventListener('dragstart', (event) => event.preventDefault());
  trackDrags(panel, (offsetPx) => {
    if (Math.abs(offsetPx) >= MIN_SWITCH_PX) setExpanded(offsetPx < 0);
  });

  const observer = new ResizeObserver(() => {
    root.style.setProperty('--collapsed-content-height', `${measureCollapsedHeight()}px`);
    onResize();
  });
  [root, getElement('summary'), getElement('photos')].forEach((element) =>
    observer.observe(element),
  );

  return {
    getMapPadding() {
      if (sidePanelQuery.matches) {
        return { ...SIDE_PANEL_MAP_MARGIN, right: innerWidth * RIGHT_MARGIN_RATIO };
      }
      return { ...CARD_MAP_MARGIN, bottom: CARD_MAP_MARGIN.bottom + measureCollapsedHeight() };
    },
  };
}
