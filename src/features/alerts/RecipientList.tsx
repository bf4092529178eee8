import { useAdapters } from '@adapters/AdaptersContext';
import { formatTime } from '@core/format/dateTime';
import { type Alert, type AlertConfirmation, isConfirmed } from '@core/safety/alert';
import { formatPalAlertRadius } from '@core/safety/nearbyAlert';
import { useUnits } from '@features/shell/useSession';
import { Avatar } from '@ui/Avatar';
import { Badge } from '@ui/Badge';
import { ListGroup } from '@ui/ListGroup';
import { ListRow, type ListRowProps } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { useIsLargeText } from '@ui/useFontScale';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAlerts } from './useAlerts';

type Status = ComponentProps<typeof Badge>;
type FormatStatus = (word: string, timeMs: number | null) => string;

const SENDING: Status = { label: 'Sending', icon: 'clock-outline', tone: 'neutral' };
const WAITING: Status = { label: 'Waiting', icon: 'signal-off', tone: 'warning' };

function getGuardianStatus({ guardian }: AlertConfirmation, format: FormatStatus): Status {
  switch (guardian?.state) {
    case 'seen':
      return { label: format('Seen', guardian.seenAtMs), icon: 'check-all', tone: 'accent' };
    case 'sent':
      return { label: format('Sent', guardian.sentAtMs), icon: 'check', tone: 'neutral' };
    case 'sending':
      return SENDING;
    case 'failed':
      return { label: 'Failed, retrying', icon: 'alert-outline', tone: 'warning' };
    case 'declined':
      return { label: 'Declined', icon: 'close', tone: 'warning' };
    case undefined:
      return { label: 'Not reached', icon: 'close', tone: 'warning' };
  }
}

function getPalStatus({ pals }: AlertConfirmation, format: FormatStatus): Status {
  if (pals.sentCount > 0) {
    return { label: format('Sent', pals.sentAtMs), icon: 'check', tone: 'neutral' };
  }
  return pals.foundCount > 0 ? SENDING : { label: 'None nearby', icon: 'close', tone: 'warning' };
}

export function RecipientList({ alert }: { alert: Alert }): ReactElement {
  const timeZone = useAdapters().clock.getTimeZone();
  const unconfirmedStatus = useAlerts((state) => (state.hasUploadFailed ? WAITING : SENDING));
  const confirmation = isConfirmed(alert) ? alert.confirmation : null;
  const palCount = confirmation?.pals.foundCount ?? 0;
  const palRadius = formatPalAlertRadius(useUnits());
  const format: FormatStatus = (word, timeMs) =>
    timeMs === null ? word : `${word} ${formatTime(timeMs, timeZone)}`;
  return (
    <Section label="Who we’re telling">
      <ListGroup dividerInset={68}>
        {alert.guardianName !== null && (
          <RecipientRow
            title={alert.guardianName}
            subtitle="Your Guardian"
            leading={<Avatar name={alert.guardianName} size={40} />}
            status={confirmation ? getGuardianStatus(confirmation, format) : unconfirmedStatus}
          />
        )}
        {(alert.alertPals || palCount > 0) && (
          <RecipientRow
            title="Nearby pals"
            subtitle={palCount > 0 ? `${palCount} within ${palRadius}` : `Within ${palRadius}`}
            leading={<Avatar icon="account-multiple" tone="neutral" size={40} />}
            status={confirmation ? getPalStatus(confirmation, format) : unconfirmedStatus}
          />
        )}
      </ListGroup>
    </Section>
  );
}

/** With large text, the status replaces the subtitle, so that the name keeps the row's width. */
function RecipientRow({
  status,
  subtitle,
  ...rowProps
}: ListRowProps & { status: Status }): ReactElement {
  return useIsLargeText() ? (
    <ListRow {...rowProps}>
      <Badge {...status} style={styles.stackedBadge} />
    </ListRow>
  ) : (
    <ListRow {...rowProps} subtitle={subtitle} trailing={<Badge {...status} />} />
  );
}

const styles = StyleSheet.create({ stackedBadge: { alignSelf: 'flex-start' } });
