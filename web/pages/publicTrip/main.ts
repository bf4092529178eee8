import { openPhotoViewer } from '../../photos/photoViewer';
import { bindShareButton } from './shareButton';
import { readStoryDays, type StoryDay } from './storyData';
import { createStoryMap } from './storyMap';

/** The share of the window's height by which a day is selected before it reaches the top. */
const READING_ZONE_RATIO = 0.2;

function bindPhotoLinks(days: StoryDay[]): void {
  const photos = days.flatMap((day) => day.photos);
  photos.forEach(({ link }, index) =>
    link.addEventListener('click', (event) => {
      event.preventDefault();
      openPhotoViewer(photos, index);
    }),
  );
}

function findDayBeingRead(days: StoryDay[]): StoryDay | null {
  const readingLinePx = parseFloat(getComputedStyle(document.documentElement).scrollPaddingTop);
  const thresholdPx = readingLinePx + innerHeight * READING_ZONE_RATIO;
  const isAtEnd = scrollY > 0 && scrollY + innerHeight >= document.body.scrollHeight - 1;
  const reachedDays = days.filter(
    ({ element }) => isAtEnd || element.getBoundingClientRect().top <= thresholdPx,
  );
  return reachedDays.at(-1) ?? null;
}

function bindMap(container: HTMLElement, days: StoryDay[]): void {
  let dayBeingRead: StoryDay | null = null;
  const showDay = createStoryMap(container, days, (day) => {
    day?.element.scrollIntoView();
    // The last days cannot scroll to the top, and this scroll must not undo the choice.
    dayBeingRead = findDayBeingRead(days);
    selectDay(day);
  });

  function selectDay(selectedDay: StoryDay | null): void {
    days.forEach((day) => day.element.classList.toggle('selected', day === selectedDay));
    showDay?.(selectedDay);
  }

  function followScroll(): void {
    const day = findDayBeingRead(days);
    if (day !== dayBeingRead) selectDay(day);
    dayBeingRead = day;
  }

  addEventListener('scroll', followScroll, { passive: true });
  followScroll();
}

const days = readStoryDays();
const mapContainer = document.getElementById('map');
bindShareButton();
bindPhotoLinks(days);
if (mapContainer) bindMap(mapContainer, days);
