import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PalPreview } from './PalPreview';
import { UnsentChangeBanner } from './UnsentChangeBanner';
import { VisibilitySwitch } from './VisibilitySwitch';

/** The part of Settings about pals. */
export function PalsSection(): ReactElement {
  return (
    <Section label="Pals">
      <UnsentChangeBanner />
      <ListGroup>
        <VisibilitySwitch />
        <ListRow
          icon="account-cancel-outline"
          title="Blocked people"
          onPress={() => router.navigate('/pals/blocked')}
        />
      </ListGroup>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        While you’re visible and a day is open, others see you like this:
      </Text>
      <PalPreview />
    </Section>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.xs } });
