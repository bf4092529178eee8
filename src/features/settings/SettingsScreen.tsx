import { PalsSection } from '@features/pals/PalsSection';
import { AnonymitySection } from '@features/share/AnonymitySection';
import { SubscriptionSection } from '@features/pro/SubscriptionSection';
import { navigateBack } from '@features/shell/navigateBack';
import { SyncSection } from '@features/sync/SyncSection';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { ProfileSection } from './ProfileSection';
import { RecordingSection } from './RecordingSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" onBack={navigateBack} contentStyle={styles.content}>
      <ProfileSection />
      <UnitsSection />
      <RecordingSection />
      <SyncSection />
      <AnonymitySection />
      <PalsSection />
      <SubscriptionSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
