import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import { SwitchRow } from '@ui/SwitchRow';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export function VisibilitySwitch({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { session } = useServices();
  const runAction = useRunAction();
  const isVisible = useUser()?.isVisibleToPals === true;
  return (
    <SwitchRow
      icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
      title="Visible to pals"
      subtitle={isVisible ? 'They see only a rough distance.' : 'You’re hidden, and so are they.'}
      value={isVisible}
      onChange={(isVisibleToPals) => runAction(() => session.updateProfile({ isVisibleToPals }))}
      style={style}
    />
  );
}
