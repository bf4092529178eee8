import { useAdapters } from '@adapters/AdaptersContext';
import { MAX_MESSAGE_LENGTH, type MeetForm, meetFormSchema } from '@core/pals/inputSchemas';
import { formatPalReference } from '@core/pals/pal';
import { useServices } from '@features/shell/ServicesContext';
import { useDiscardConfirmation } from '@features/trips/useDiscardConfirmation';
import { zodResolver } from '@hookform/resolvers/zod';
import { getPalErrorMessage } from '@state/pals/errorMessage';
import type { Pal } from '@state/pals/types';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { FieldMessage } from '@ui/FieldMessage';
import { FormTextField } from '@ui/FormTextField';
import { Sheet } from '@ui/Sheet';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSharingNotice } from './useSharingNotice';

interface AskToMeetSheetProps {
  pal: Pal;
  onClose: () => void;
}

export function AskToMeetSheet({ pal, onClose }: AskToMeetSheetProps): ReactElement {
  const { pals } = useServices();
  const { system } = useAdapters();
  const showSnackbar = useSnackbar();
  const [id] = useState(() => system.createUuid());
  const form = useForm<MeetForm>({
    resolver: zodResolver(meetFormSchema),
    defaultValues: { message: '' },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const characterCount = [...useWatch({ control: form.control, name: 'message' })].length;
  const closeSheet = useDiscardConfirmation(isDirty, onClose);

  const sendRequest = form.handleSubmit(async ({ message }) => {
    try {
      await pals.askToMeet({ id, palId: pal.id, message });
      showSnackbar('Request sent');
      onClose();
    } catch (error) {
      form.setError('root', { message: getPalErrorMessage(error) });
    }
  });

  return (
    <Sheet isVisible title={`Ask ${formatPalReference(pal)} to meet`} onClose={closeSheet}>
      <FormTextField
        control={form.control}
        name="message"
        label="Message"
        placeholder="Say where and when"
        hint={`${characterCount} of ${MAX_MESSAGE_LENGTH} characters`}
        multiline
      />
      <Banner
        tone="neutral"
        icon="map-marker-account-outline"
        title="If they accept"
        message={useSharingNotice()}
      />
      <FieldMessage error={errors.root?.message} />
      <Button label="Send request" isLoading={isSubmitting} onPress={() => void sendRequest()} />
    </Sheet>
  );
}
