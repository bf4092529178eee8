import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { FadeInView } from '@ui/FadeInView';
import { spacing } from '@ui/tokens';
import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModerationButton } from './ModerationButton';

interface ActionCardProps extends PropsWithChildren {
  buttons: ReactNode;
  name: string;
  onOpenMenu: () => void;
}

/** A card about one traveller, above a row of buttons that ends with Block and Report. */
export function ActionCard({ buttons, name, onOpenMenu, children }: ActionCardProps): ReactElement {
  return (
    <FadeInView>
      <Card style={styles.card}>
        {children}
        <View style={styles.footer}>
          <View style={styles.buttons}>{buttons}</View>
          <ModerationButton name={name} onPress={onOpenMenu} />
        </View>
      </Card>
    </FadeInView>
  );
}

export function CardButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="tonal" size="small" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
