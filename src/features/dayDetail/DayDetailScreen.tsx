import { getDayColor } from '@core/map/trackOverlays';
import type { Day } from '@core/trip/trip';
import { ProfileChart } from '@features/charts/ProfileChart';
import { MapDetailLayout } from '@features/map/MapDetailLayout';
import { DayPhotos } from '@features/photos/DayPhotos';
import { useDayPhotos } from '@features/photos/useTripPhotos';
import { ResumeDayButton } from '@features/record/ResumeDayButton';
import { MissingItemScreen } from '@features/trips/MissingItemScreen';
import { formatDayTitle } from '@features/trips/tripText';
import { Card } from '@ui/Card';
import { mapColors } from '@ui/tokens';
import { useActionMenu } from '@ui/useActionMenu';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { AdjacentDayLinks } from './AdjacentDayLinks';
import { DayJournal } from './DayJournal';
import { DayOverview } from './DayOverview';
import { EditDaySheet } from './EditDaySheet';
import { useDay } from './useDay';
import { useDayMenuActions } from './useDayMenuActions';
import { useSelectionMarkers } from './useSelectionMarkers';

export function DayDetailScreen({ dayId }: { dayId: string }): ReactElement {
  const { day, isLoading } = useDay(dayId);
  if (!day) return <MissingItemScreen itemName="day" isLoading={isLoading} />;
  return <DayDetail key={day.id} day={day} />;
}

function DayDetail({ day }: { day: Day }): ReactElement {
  const [selectedDistanceM, setSelectedDistanceM] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const days = useMemo(() => [day], [day]);
  const markers = useSelectionMarkers(day, selectedDistanceM);
  const photos = useDayPhotos(day);
  const showMenu = useActionMenu();
  const actions = useDayMenuActions(day, () => setIsEditing(true));
  const title = formatDayTitle(day);
  return (
    <>
      <MapDetailLayout
        title={title}
        map={{ days, markers, photos }}
        menuAction={{
          icon: 'dots-horizontal',
          label: 'Day options',
          onPress: () => showMenu({ title, actions }),
        }}
      >
        <DayOverview day={day}>
          {day.profile.length >= 2 && (
            <Card>
              <ProfileChart
                profile={day.profile}
                color={getDayColor(day.dayNumber, mapColors)}
                selectedDistanceM={selectedDistanceM}
                onSelect={setSelectedDistanceM}
              />
            </Card>
          )}
        </DayOverview>
        <ResumeDayButton day={day} onResumed={() => router.dismissTo('/record')} />
        <DayPhotos photos={photos} timeZone={day.timeZone} />
        <DayJournal day={day} onEdit={() => setIsEditing(true)} />
        <AdjacentDayLinks day={day} />
      </MapDetailLayout>
      {isEditing && <EditDaySheet day={day} onClose={() => setIsEditing(false)} />}
    </>
  );
}
