import type { Share } from '@state/share/types';
import type { IconName } from '@ui/Icon';

interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: 'accent' | 'neutral' | 'warning';
}

export const SHARE_STATUS_APPEARANCES: Record<Share['status'], StatusAppearance> = {
  creating: { label: 'Link waiting', icon: 'clock-outline', tone: 'neutral' },
  active: { label: 'Live', icon: 'access-point', tone: 'accent' },
  revoking: { label: 'Revoke pending', icon: 'clock-alert-outline', tone: 'warning' },
};
