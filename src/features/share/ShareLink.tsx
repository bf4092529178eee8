import { useAdapters } from '@adapters/AdaptersContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { IconButton } from '@ui/IconButton';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { radii, spacing } from '@ui/tokens';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A page's address, with Open, Copy and the system share sheet. */
export function ShareLink({ url }: { url: string }): ReactElement {
  const { sharing, system } = useAdapters();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const playHaptic = useHaptics();

  async function copyLink(): Promise<void> {
    await sharing.copyText(url);
    playHaptic('success');
    showSnackbar('Link copied');
  }

  return (
    <Section label="Your link">
      <Card isPadded={false} style={styles.box}>
        <Text numberOfLines={1} style={styles.address}>
          {url.replace(/^https?:\/\//, '')}
        </Text>
        <IconButton
          icon="open-in-new"
          label="Open page"
          color="accent"
          onPress={() => runAction(() => system.openUrl(url))}
        />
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
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
  },
  address: { flex: 1 },
  button: { marginTop: spacing.xs },
});
