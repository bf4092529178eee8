import { formatCount, formatCountWithNoun } from '@core/format/quantity';
import type { ImportFailure, PhotoImport } from '@state/photos/types';
import { group, sort } from 'd3-array';

const MAX_LISTED_COUNT = 10;

const FAILURE_CAUSES: Record<ImportFailure['cause'], string> = {
  unreadable: 'not a picture that this phone can open and save',
  storageFull: 'no space left on this phone',
};

function formatFailures(cause: ImportFailure['cause'], failures: ImportFailure[]): string {
  const numbers = sort(failures.map(({ photoNumber }) => photoNumber));
  const items =
    numbers.length > MAX_LISTED_COUNT
      ? `${formatCount(numbers.length)} files`
      : `${numbers.length === 1 ? 'File' : 'Files'} ${numbers.join(', ')}`;
  return `${items} of those you chose: ${FAILURE_CAUSES[cause]}.`;
}

export function formatImportTitle(photoImport: PhotoImport): string {
  const { addedIds, isRunning, processedCount, totalCount } = photoImport;
  if (isRunning) {
    const photoNumber = Math.min(processedCount + 1, totalCount);
    return `Importing ${formatCount(photoNumber)} of ${formatCount(totalCount)}`;
  }
  if (addedIds.length === 0) return 'No photos added';
  return `${formatCountWithNoun(addedIds.length, 'photo')} added`;
}

/** One sentence for each reason why photos were left out. */
export function listImportNotes({ duplicateCount, failures }: PhotoImport): string[] {
  const failuresByCause = group(failures, ({ cause }) => cause);
  const duplicates = formatCountWithNoun(duplicateCount, 'was', 'were');
  return [
    ...(duplicateCount > 0 ? [`${duplicates} already in this trip.`] : []),
    ...Array.from(failuresByCause, ([cause, items]) => formatFailures(cause, items)),
  ];
}
