import { type ServerPagePath, useOpenServerPage } from '@features/shell/useOpenServerPage';
import { Text } from '@ui/Text';
import { touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function LegalLine(): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textMuted">
        By continuing you accept the
      </Text>
      <View style={styles.line}>
        <PageLink label="Terms" path="/terms" />
        <Text variant="caption" color="textMuted">
          and
        </Text>
        <PageLink label="Privacy policy" path="/privacy" />
      </View>
    </View>
  );
}

function PageLink({ label, path }: { label: string; path: ServerPagePath }): ReactElement {
  const openPage = useOpenServerPage();
  return (
    <Touchable role="link" onPress={() => openPage(path)} style={styles.link}>
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    paddingHorizontal: 4,
  },
});
