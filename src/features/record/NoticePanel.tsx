import { Avatar } from '@ui/Avatar';
import { Button, type ButtonAction } from '@ui/Button';
import type { IconName } from '@ui/Icon';
import type { Tone } from '@ui/theme';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';

import { PanelBody } from './PanelBody';
import { PanelHeading } from './PanelHeading';

interface NoticePanelProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: ButtonAction;
}

/** Says why a day cannot start here, with the one action that changes that. */
export function NoticePanel({
  icon,
  tone,
  title,
  message,
  action,
}: NoticePanelProps): ReactElement {
  const hasRoomForIcon = !useIsLargeText();
  return (
    <>
      <PanelBody>
        <PanelHeading
          title={title}
          message={message}
          leading={hasRoomForIcon && <Avatar icon={icon} tone={tone} />}
        />
      </PanelBody>
      <Button {...action} />
    </>
  );
}
