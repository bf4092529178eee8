import { type ReportForm, reportFormSchema, type ReportReason } from '@core/pals/inputSchemas';
import type { ModerationSubject } from '@core/pals/moderation';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useDiscardConfirmation } from '@features/trips/useDiscardConfirmation';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button } from '@ui/Button';
import { FieldMessage } from '@ui/FieldMessage';
import { FormTextField } from '@ui/FormTextField';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { SheetPanel } from '@ui/overlay/SheetPanel';
import { SwitchRow } from '@ui/SwitchRow';
import { Text } from '@ui/Text';
import { spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

const PERSON_REASONS: [ReportReason, string][] = [
  ['harassment', 'Harassing or pestering me'],
  ['unsafe', 'Made me feel unsafe'],
  ['offensive', 'Offensive name or message'],
  ['other', 'Something else'],
];
const CLOSURE_REASONS: [ReportReason, string][] = [
  ['misleading', 'False or misleading'],
  ['offensive', 'Offensive photo or note'],
  ['other', 'Something else'],
];

interface ReportSheetProps {
  title: string;
  subject: ModerationSubject;
  onClose: () => void;
}

export function ReportSheet({ title, subject, onClose }: ReportSheetProps): ReactElement {
  const { pals } = useServices();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const isClosure = subject.type === 'closure';
  const { control, formState, handleSubmit } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '', shouldBlock: !isClosure },
  });
  const reason = useController({ control, name: 'reason' });
  const shouldBlock = useController({ control, name: 'shouldBlock' }).field;
  const closeSheet = useDiscardConfirmation(formState.dirtyFields.note === true, onClose);
  const sendReport = handleSubmit(async (form) => {
    await pals.reportSubject(subject, form);
    showSnackbar('Thank you. We’ll look into it.');
    onClose();
  });

  return (
    <SheetPanel
      title={title}
      onClose={closeSheet}
      footer={
        <Button
          label="Send report"
          isLoading={formState.isSubmitting}
          onPress={() => runAction(sendReport)}
        />
      }
    >
      <Text variant="secondary" color="textMuted">
        They won’t be told. Reports aren’t read straight away: if you’re in danger, call the
        emergency services.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        <ListGroup>
          {(isClosure ? CLOSURE_REASONS : PERSON_REASONS).map(([value, label]) => {
            const isChecked = value === reason.field.value;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-checked={isChecked}
                onPress={() => reason.field.onChange(value)}
              >
                <ListRow
                  title={label}
                  icon={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                  style={styles.reason}
                />
              </Touchable>
            );
          })}
        </ListGroup>
        <FieldMessage error={reason.fieldState.error?.message} />
      </View>
      <FormTextField control={control} name="note" label="What happened? (optional)" multiline />
      <SwitchRow
        title={isClosure ? 'Also block whoever posted it' : 'Also block them'}
        value={shouldBlock.value}
        onChange={shouldBlock.onChange}
        style={styles.switch}
      />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: touchTarget.minimum },
  switch: { minHeight: touchTarget.minimum, paddingHorizontal: spacing.xs, paddingVertical: 0 },
});
