import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

// A workspace of 100,000 guests takes about 40 MB, and a restore holds two workspaces at once.
const STORAGE_LIMIT_MB = 1_024;

/** Raises AsyncStorage's limit on Android from its default of 6 MB. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });

export default withStorageLimit;
