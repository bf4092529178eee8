import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import { Icon, type IconName } from '@ui/Icon';
import { Section } from '@ui/Section';
import { SwitchRow } from '@ui/SwitchRow';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PalPreview } from './PalPreview';

const FACTS: { icon: IconName; text: string }[] = [
  { icon: 'map-marker-off-outline', text: 'Only a rough distance, unless you meet.' },
  { icon: 'weather-night', text: 'You show only from Start day to End day.' },
  { icon: 'alarm-light-outline', text: 'You hear if someone nearby needs help.' },
  { icon: 'shield-account-outline', text: 'Hide, or block anyone, at any time.' },
];

/** What a traveller needs to know before choosing to appear. */
export function VisibilityDetails(): ReactElement {
  const { session } = useServices();
  const runAction = useRunAction();
  return (
    <Section label="What others see">
      <PalPreview />
      <SwitchRow
        icon="incognito"
        title="Hide my name"
        value={useUser()?.anonymousDefault ?? false}
        onChange={(anonymousDefault) =>
          runAction(() => session.updateProfile({ anonymousDefault }))
        }
        style={styles.switch}
      />
      {FACTS.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} color="accent" />
          <Text variant="secondary" style={styles.factText}>
            {text}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  switch: { minHeight: 48, paddingHorizontal: spacing.xs, paddingVertical: 0 },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  factText: { flex: 1 },
});
