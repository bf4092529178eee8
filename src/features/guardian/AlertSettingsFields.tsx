import { useAdapters } from '@adapters/AdaptersContext';
import { HOUR_MS } from '@core/durations';
import {
  type GuardianDraft,
  type GuardianSettings,
  INACTIVITY_STEPS_MIN,
} from '@core/safety/guardian';
import { formatPalAlertRadius } from '@core/safety/nearbyAlert';
import { useUnits } from '@features/shell/useSession';
import { Banner } from '@ui/Banner';
import { ListGroup } from '@ui/ListGroup';
import { Section } from '@ui/Section';
import { SwitchRow } from '@ui/SwitchRow';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ReturnTimeField } from './ReturnTimeField';
import { NoContactRow, StepperRow } from './StepperRow';

const SUGGESTED_NO_CONTACT_H = 48;
const LIMITS =
  'We check for movement while a day is recording. If your phone is off or stops Daymark, only the return time and silence can raise an alert.';

interface AlertSettingsFieldsProps {
  control: Control<GuardianDraft, unknown, GuardianSettings>;
  isNewGuardian: boolean;
}

export function AlertSettingsFields({
  control,
  isNewGuardian,
}: AlertSettingsFieldsProps): ReactElement {
  const { clock } = useAdapters();
  const palRadius = formatPalAlertRadius(useUnits());
  const [openedAtMs] = useState(() => clock.getNowMs());
  const returnAt = useController({ control, name: 'returnAtMs' });
  const inactivity = useController({ control, name: 'inactivityMin' });
  const noContact = useController({ control, name: 'noContactH' }).field;
  const alertPals = useController({ control, name: 'alertPals' }).field;
  const notifyDayEnd = useController({ control, name: 'notifyDayEnd' }).field;
  const isNoContactSuggested =
    noContact.value === null && (returnAt.field.value ?? openedAtMs) - openedAtMs > 24 * HOUR_MS;
  return (
    <Section label="When to tell them" footnote={LIMITS}>
      <ReturnTimeField
        valueMs={returnAt.field.value}
        hasPresets={isNewGuardian}
        error={returnAt.fieldState.error?.message}
        onChange={returnAt.field.onChange}
      />
      {isNoContactSuggested && (
        <Banner
          icon="battery-alert-variant-outline"
          tone="neutral"
          message="That’s over a day away. We can also tell them if your phone goes silent."
          action={{ label: 'Turn on', onPress: () => noContact.onChange(SUGGESTED_NO_CONTACT_H) }}
        />
      )}
      <ListGroup>
        <StepperRow
          title="Ask if I’m OK after"
          subtitle="Without moving"
          error={inactivity.fieldState.error?.message}
          label="minutes without moving"
          steps={INACTIVITY_STEPS_MIN}
          value={inactivity.field.value}
          formatValue={(minutes) => ({ value: String(minutes), unit: 'min' })}
          onChange={inactivity.field.onChange}
        />
        <NoContactRow
          valueH={noContact.value}
          subtitle="Covers a flat battery"
          onChange={noContact.onChange}
        />
        <SwitchRow
          title="Also alert nearby pals"
          subtitle={`Strangers within ${palRadius} will see your position in an alert`}
          value={alertPals.value}
          onChange={alertPals.onChange}
        />
        <SwitchRow
          title="Tell them when I end a day"
          subtitle="A short message, without your position"
          value={notifyDayEnd.value}
          onChange={notifyDayEnd.onChange}
        />
      </ListGroup>
    </Section>
  );
}
