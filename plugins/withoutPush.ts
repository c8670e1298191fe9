import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

/** Reminders are local notifications, so the push entitlement of expo-notifications is removed. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

export default withoutPush;
