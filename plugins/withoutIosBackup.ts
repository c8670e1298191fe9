import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

const EXCLUDE_DOCUMENTS_SWIFT = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/** Throws when the template no longer has the anchor, so that a build never loses the exclusion silently. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUDE_DOCUMENTS_SWIFT,
    tag: "cuebook-backup-exclusion",
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: "//",
  }).contents;
}

/** Keeps the records and the attachments out of iCloud and computer backups. */
const withoutIosBackup: ConfigPlugin = (config) => {
  const configWithoutRecordBackup = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });
  return withAppDelegate(configWithoutRecordBackup, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
};

export default withoutIosBackup;
