import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications and expo-widgets add the push entitlement, which fails signing for an app
 * without that capability. Mods run in reverse order, so this plugin must be listed before them.
 */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
