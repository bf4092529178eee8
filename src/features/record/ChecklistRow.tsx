import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { ChecklistItem, ChecklistItemId } from '@state/permissions/types';
import { Avatar } from '@ui/Avatar';
import { Button } from '@ui/Button';
import { Icon, type IconName } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const ITEM_TEXTS: Record<ChecklistItemId, { icon: IconName; title: string; reason: string }> = {
  preciseLocation: {
    icon: 'crosshairs-gps',
    title: 'Precise location',
    reason: 'Needed to draw your track.',
  },
  backgroundLocation: {
    icon: 'cellphone-lock',
    title: 'Location all the time',
    reason: 'Keeps recording when the app is closed.',
  },
  notifications: {
    icon: 'bell-outline',
    title: 'Notifications',
    reason: 'Lets us check that you’re OK.',
  },
  batteryRestrictions: {
    icon: 'battery-charging-outline',
    title: 'Battery saving off',
    reason: 'Battery saving can leave gaps in your track.',
  },
};

export function ChecklistRow({ item }: { item: ChecklistItem }): ReactElement {
  const { permissions } = useServices();
  const runAction = useRunAction();
  const { icon, title, reason } = ITEM_TEXTS[item.id];
  const actionLabel = item.resolution === 'prompt' ? 'Allow' : 'Settings';
  const isLargeText = useIsLargeText();
  const rowProps = {
    title,
    subtitle: reason,
    leading: !isLargeText && (
      <Avatar icon={icon} tone={item.isSatisfied ? 'accent' : 'warning'} size={40} />
    ),
  };
  if (item.isSatisfied) {
    const tick = (
      <View accessible role="img" aria-label={`${title}: done`}>
        <Icon name="check-circle" color="accent" />
      </View>
    );
    return <ListRow {...rowProps} trailing={tick} />;
  }
  const button = (
    <Button
      label={actionLabel}
      accessibilityLabel={`${actionLabel}: ${title}`}
      size="small"
      variant="tonal"
      onPress={() => runAction(() => permissions.resolveChecklistItem(item.id))}
    />
  );
  return isLargeText ? (
    <ListRow {...rowProps}>{button}</ListRow>
  ) : (
    <ListRow {...rowProps} trailing={button} />
  );
}
