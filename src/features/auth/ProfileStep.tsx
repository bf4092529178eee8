import { useAdapters } from '@adapters/AdaptersContext';
import { profileFormSchema } from '@core/account/inputSchemas';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button } from '@ui/Button';
import { Screen } from '@ui/Screen';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DisplayNameField } from './DisplayNameField';
import { StepIntroduction } from './StepIntroduction';
import { UnitsControl } from './UnitsControl';

/** Asks a new account for its name and units. Back signs out, to use another address. */
export function ProfileStep(): ReactElement {
  const { system } = useAdapters();
  const { session } = useServices();
  const runAction = useRunAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: '', units: system.getLocaleUnits() },
  });
  const saveProfile = handleSubmit((profile) => session.updateProfile(profile));
  return (
    <Screen
      onBack={() => runAction(() => session.signOut())}
      footer={
        <Button
          label="Continue"
          isLoading={formState.isSubmitting}
          onPress={() => runAction(saveProfile)}
        />
      }
    >
      <StepIntroduction title="Before you set off">
        Two quick things. You can change both later in Settings.
      </StepIntroduction>
      <DisplayNameField control={control} />
      <Controller
        control={control}
        name="units"
        render={({ field }) => <UnitsControl units={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
