import type { ProfileForm } from '@core/account/inputSchemas';
import { FormTextField } from '@ui/FormTextField';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

interface DisplayNameFieldProps {
  control: Control<ProfileForm>;
}

export function DisplayNameField({ control }: DisplayNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Your name"
      icon="account-outline"
      hint="Shown to the people you share a trip with."
      autoFocus
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
