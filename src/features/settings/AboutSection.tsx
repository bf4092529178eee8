import { useAdapters } from '@adapters/AdaptersContext';
import { type ServerPagePath, useOpenServerPage } from '@features/shell/useOpenServerPage';
import { Icon, type IconName } from '@ui/Icon';
import { Mark } from '@ui/illustrations/Mark';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const PAGES: { title: string; icon: IconName; path: ServerPagePath }[] = [
  { title: 'Contact us', icon: 'email-outline', path: '/contact' },
  { title: 'Privacy policy', icon: 'lock-outline', path: '/privacy' },
  { title: 'Terms of use', icon: 'file-document-outline', path: '/terms' },
  { title: 'Map and data credits', icon: 'map-outline', path: '/credits' },
];

export function AboutSection(): ReactElement {
  const openPage = useOpenServerPage();
  return (
    <>
      <Section label="About">
        <ListGroup>
          {PAGES.map(({ title, icon, path }) => (
            <ListRow
              key={path}
              title={title}
              icon={icon}
              hasChevron={false}
              trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
              onPress={() => openPage(path)}
            />
          ))}
        </ListGroup>
      </Section>
      <View style={styles.version}>
        <Mark size={24} />
        <Text variant="secondary" color="textMuted">
          Daymark {useAdapters().configuration.appVersion}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
