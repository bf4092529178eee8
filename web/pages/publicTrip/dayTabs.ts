import { createButton, createElement } from '../../dom/elements';
import type { StoryDay } from './storyData';

export interface DayTabs {
  element: HTMLElement;
  /** Null stands for the whole trip. */
  markSelected(day: StoryDay | null): void;
}

export function createDayTabs(days: StoryDay[], onPress: (day: StoryDay | null) => void): DayTabs {
  const tabs = [null, ...days].map((day) => ({
    day,
    button: createButton({}, () => onPress(day), day ? `Day ${day.dayNumber}` : 'All'),
  }));
  const element = createElement(
    'div',
    { class: 'day-tabs', role: 'group', 'aria-label': 'Show on the map' },
    ...tabs.map(({ button }) => button),
  );
  return {
    element,
    markSelected(selectedDay) {
      for (const { day, button } of tabs) {
        button.setAttribute('aria-pressed', String(day === selectedDay));
        if (day !== selectedDay) continue;
        element.scrollLeft = button.offsetLeft - (element.clientWidth - button.offsetWidth) / 2;
      }
    },
  };
}
