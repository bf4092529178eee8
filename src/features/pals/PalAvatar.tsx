import type { PalIdentity } from '@core/pals/pal';
import { Avatar } from '@ui/Avatar';
import type { ReactElement } from 'react';

interface PalAvatarProps {
  pal: PalIdentity;
  /** Marks someone with whom there is an open request. */
  isHighlighted?: boolean;
  size?: number;
}

export function PalAvatar({ pal, isHighlighted = false, size }: PalAvatarProps): ReactElement {
  const plainTone = pal.isAnonymous ? 'neutral' : 'accent';
  return (
    <Avatar
      name={pal.name}
      icon={pal.isAnonymous ? 'incognito' : undefined}
      tone={isHighlighted ? 'highlight' : plainTone}
      size={size}
    />
  );
}
