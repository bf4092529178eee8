import { formatCount, getDistanceParts } from '@core/format/quantity';
import { GPX_ERROR_TITLE } from '@core/gpx/gpxError';
import type { RouteDraft } from '@core/route/importedRoute';
import { type RouteNameForm, routeNameFormSchema } from '@core/route/inputSchemas';
import { FigureCard } from '@features/routes/FigureCard';
import { useRouteMap } from '@features/routes/useRouteMap';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useBackInterception } from '@features/shell/useBackInterception';
import { useRunAction } from '@features/shell/useRunAction';
import { useUnits } from '@features/shell/useSession';
import { useDiscardConfirmation } from '@features/trips/useDiscardConfirmation';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button } from '@ui/Button';
import { FormTextField } from '@ui/FormTextField';
import { Screen } from '@ui/Screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { GpxReaderScreen } from './GpxReaderScreen';
import { MapCard } from './MapCard';

const TITLE = 'Import a route';

export function ImportRouteScreen(): ReactElement {
  return (
    <GpxReaderScreen
      title={TITLE}
      errorTitle={GPX_ERROR_TITLE}
      reader={useServices().gpx.routeReader}
      renderResult={(draft) => <RoutePreview draft={draft} />}
    />
  );
}

function RoutePreview({ draft }: { draft: RouteDraft }): ReactElement {
  const { gpx } = useServices();
  const units = useUnits();
  const runAction = useRunAction();
  const map = useRouteMap(draft.lines, false);
  const { control, handleSubmit, formState } = useForm<RouteNameForm>({
    resolver: zodResolver(routeNameFormSchema),
    defaultValues: { name: draft.name },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty, navigateBack);
  useBackInterception(formState.isDirty, closeScreen);
  const lineCount = draft.lines.length;

  async function saveRoute({ name }: RouteNameForm): Promise<void> {
    const { routeId, hasCallback } = await gpx.saveRoute({ ...draft, name });
    if (hasCallback) navigateBack();
    else router.replace(`/routes/${routeId}`);
  }

  return (
    <Screen
      title={TITLE}
      onClose={closeScreen}
      footer={
        <Button
          label="Save route"
          isLoading={formState.isSubmitting}
          onPress={() => runAction(handleSubmit(saveRoute))}
        />
      }
    >
      <MapCard map={map} />
      <FigureCard
        figures={[
          { label: 'Length', parts: getDistanceParts(draft.lengthM, units) },
          {
            label: lineCount === 1 ? 'Section' : 'Sections',
            parts: { value: formatCount(lineCount) },
          },
        ]}
      />
      <FormTextField
        control={control}
        name="name"
        label="Route name"
        icon="map-outline"
        hint="Only you can see this route. It works without signal."
        autoCapitalize="words"
      />
    </Screen>
  );
}
