import type { PickedPhoto } from '@adapters/photos';
import {
  type ClosureNoteForm,
  closureNoteFormSchema,
  MAX_CLOSURE_NOTE_LENGTH,
} from '@core/route/inputSchemas';
import { RoutePlaceholderScreen } from '@features/routes/RoutePlaceholderScreen';
import { useLoadedRouteContent } from '@features/routes/useRouteContent';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useBackInterception } from '@features/shell/useBackInterception';
import { useRunAction } from '@features/shell/useRunAction';
import { useDiscardConfirmation } from '@features/trips/useDiscardConfirmation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { RouteContent } from '@state/routes/types';
import { Button } from '@ui/Button';
import { FormTextField } from '@ui/FormTextField';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { PhotoField } from './PhotoField';
import { PositionStatus } from './PositionStatus';
import { useReportPosition } from './useReportPosition';

export function ReportClosureScreen({ routeId }: { routeId: string }): ReactElement {
  const content = useLoadedRouteContent(routeId);
  return content ? <ReportForm content={content} /> : <RoutePlaceholderScreen routeId={routeId} />;
}

function ReportForm({ content }: { content: RouteContent }): ReactElement {
  const { routes, sync } = useServices();
  const playHaptic = useHaptics();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const report = useReportPosition(content);
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const { control, handleSubmit, formState } = useForm<ClosureNoteForm>({
    resolver: zodResolver(closureNoteFormSchema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const noteLength = [...useWatch({ control, name: 'note' })].length;
  const isDirty = formState.isDirty || photo !== null;
  const closeScreen = useDiscardConfirmation(isDirty, navigateBack);
  useBackInterception(isDirty, closeScreen);

  async function reportClosure({ note }: ClosureNoteForm): Promise<void> {
    if (!photo || report.status !== 'ready') return;
    await routes.reportClosure({
      routeId: content.route.id,
      position: report.position,
      note,
      photo,
    });
    playHaptic('success');
    navigateBack();
    showSnackbar(
      sync.store.getState().isOnline
        ? 'Thanks for warning other travellers'
        : 'Saved. It will be posted when you have signal.',
    );
  }

  return (
    <Screen
      title="Report a closure"
      onClose={closeScreen}
      footer={
        <Button
          label="Post report"
          isDisabled={report.status !== 'ready'}
          isLoading={formState.isSubmitting}
          onPress={() => runAction(handleSubmit(reportClosure))}
        />
      }
    >
      <PositionStatus report={report} />
      <PhotoField
        photo={photo}
        error={formState.isSubmitted && !photo ? 'Add a photo of the closure' : undefined}
        onChange={setPhoto}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What’s closed, and is there a way round?"
        hint={`${noteLength} of ${MAX_CLOSURE_NOTE_LENGTH} characters`}
        multiline
      />
      <Text variant="secondary" color="textMuted">
        Other travellers will see the photo, note and position for 14 days, without your name.
      </Text>
    </Screen>
  );
}
