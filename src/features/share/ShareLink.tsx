import { useAdapters } from '@adapters/AdaptersContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { radii, spacing } from '@ui/tokens';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A page's address, with Copy and the system share sheet. */
export function ShareLink({ url }: { url: string }): ReactElement {
  const { sharing } = useAdapters();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();

  async function copyLink(): Promise<void> {
    await sharing.copyText(url);
    showSnackbar('Link copied');
  }

  return (
    <Section label="Your link">
      <Card isPadded={false} style={styles.box}>
        <Icon name="link-variant" size={20} color="textMuted" />
        <Text numberOfLines={1} style={styles.address}>
          {url.replace(/^https?:\/\//, '')}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy link"
          color="accent"
          onPress={() => runAction(copyLink)}
        />
      </Card>
      <Button
        label="Share link"
        icon="export-variant"
        onPress={() => runAction(() => sharing.shareText(url))}
        style={styles.button}
      />
      <Text variant="secondary" color="textMuted" align="center">
        Opens in any browser. No app or account needed.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
  },
  address: { flex: 1 },
  button: { marginTop: spacing.xs },
});
