import { type ProfileForm, profileFormSchema } from '@core/account/inputSchemas';
import { useServices } from '@features/shell/ServicesContext';
import { zodResolver } from '@hookform/resolvers/zod';
import { getErrorMessage } from '@state/errorMessage';
import { type Control, useForm } from 'react-hook-form';

interface ProfileFormBinding {
  control: Control<ProfileForm>;
  isSaving: boolean;
  saveProfile: () => void;
}

export function useProfileForm(
  defaultValues: ProfileForm,
  onSaved?: () => void,
): ProfileFormBinding {
  const { session } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues,
  });
  const submitForm = handleSubmit(async (profile) => {
    try {
      await session.updateProfile(profile);
      onSaved?.();
    } catch (error) {
      setError('displayName', { message: getErrorMessage(error) });
    }
  });
  return { control, isSaving: formState.isSubmitting, saveProfile: () => void submitForm() };
}
