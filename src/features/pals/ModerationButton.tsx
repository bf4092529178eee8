import { IconButton } from '@ui/IconButton';
import type { ReactElement } from 'react';

interface ModerationButtonProps {
  name: string;
  onPress: () => void;
}

export function ModerationButton({ name, onPress }: ModerationButtonProps): ReactElement {
  return (
    <IconButton
      icon="dots-vertical"
      label={`Block or report ${name}`}
      color="textMuted"
      onPress={onPress}
    />
  );
}
