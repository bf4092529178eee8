import { isOpen } from '@core/safety/alert';
import type { AlertsState } from '@state/safety/types';
import { useColors } from '@ui/theme';
import { UiProvider } from '@ui/UiProvider';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AlertBannerFrame } from './AlertBannerFrame';
import { AlertScreen } from './AlertScreen';
import { PromptScreen } from './PromptScreen';
import { useAlerts } from './useAlerts';

function selectShownAlert(state: AlertsState): AlertsState['alerts'][number] | undefined {
  const { alerts, shownAlertId, hasUploadFailed } = state;
  return (
    alerts.find((alert) => alert.state === 'pending') ??
    alerts.find((alert) => alert.id === shownAlertId && (isOpen(alert) || hasUploadFailed))
  );
}

/**
 * Draws Are-you-OK and the alert screen above its children, and so above every route and sheet.
 * They are plain Views and no routes, so no navigation state or guard can hide them.
 */
export function SafetyLayer({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = useColors().background;
  const alert = useAlerts(selectShownAlert);
  const isCovered = alert !== undefined;
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <AlertBannerFrame>{children}</AlertBannerFrame>
      </View>
      {alert && (
        <View aria-modal style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          <UiProvider>
            {alert.state === 'pending' ? (
              <PromptScreen alert={alert} />
            ) : (
              <AlertScreen alert={alert} />
            )}
          </UiProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
