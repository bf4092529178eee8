import type { Route } from '@core/route/route';
import { MAX_TRIP_NAME_LENGTH, type NewTripForm, newTripFormSchema } from '@core/trip/inputSchemas';
import { RouteField } from '@features/routes/RouteField';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useBackInterception } from '@features/shell/useBackInterception';
import { useRunAction } from '@features/shell/useRunAction';
import { TripModeField } from '@features/tripMode/TripModeField';
import { zodResolver } from '@hookform/resolvers/zod';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { FormTextField } from '@ui/FormTextField';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { SINGLE_TRIP_REASON, useFinishConfirmation } from './useFinishConfirmation';

function suggestTripName(route: Route | null): string {
  return [...(route?.name ?? '')].slice(0, MAX_TRIP_NAME_LENGTH).join('');
}

/** `routeId` preselects a route that is stored on the phone. */
export function NewTripScreen({ routeId }: { routeId?: string }): ReactElement {
  const { routes, trips } = useServices();
  const [route, setRoute] = useState(
    () => routes.store.getState().storedRoutes.find(({ id }) => id === routeId) ?? null,
  );
  // Read once, so that the trip being created never appears here as the current one.
  const [currentTripName] = useState(() => trips.store.getState().activeTrip?.name);
  const runAction = useRunAction();
  const confirmFinish = useFinishConfirmation();
  const { control, handleSubmit, formState, getValues, setValue } = useForm<NewTripForm>({
    resolver: zodResolver(newTripFormSchema),
    defaultValues: { name: suggestTripName(route), tripMode: false },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty, navigateBack);
  useBackInterception(formState.isDirty, closeScreen);

  async function createTrip(form: NewTripForm): Promise<void> {
    const { activeTrip } = trips.store.getState();
    const question = { reason: SINGLE_TRIP_REASON, confirmLabel: 'Finish and create' };
    if (activeTrip && !(await confirmFinish(activeTrip, question))) return;
    await trips.createTrip({ ...form, routeId: route?.id });
    router.dismissTo('/record');
  }

  function changeRoute(nextRoute: Route | null): void {
    const isNameSuggested = ['', suggestTripName(route)].includes(getValues('name'));
    if (isNameSuggested && nextRoute) {
      setValue('name', suggestTripName(nextRoute), { shouldValidate: true });
    }
    setRoute(nextRoute);
  }

  function submitForm(): void {
    if (!formState.isSubmitting) runAction(handleSubmit(createTrip));
  }

  return (
    <Screen
      title="New trip"
      onClose={closeScreen}
      footer={
        <Button label="Create trip" isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Text role="heading" variant="headline">
        Where are you heading?
      </Text>
      <FormTextField
        control={control}
        name="name"
        label="Trip name"
        icon="bag-personal-outline"
        placeholder="e.g. West Highland Way"
        hint="Every day you record is added to this trip."
        autoFocus={routeId === undefined}
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <RouteField route={route} onChange={changeRoute} />
      <TripModeField control={control} />
      {currentTripName !== undefined && (
        <Banner
          icon="flag-checkered"
          tone="neutral"
          message={`“${currentTripName}” is still under way. Creating a new trip finishes it.`}
        />
      )}
    </Screen>
  );
}
