import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

const RESOURCE_NAME = 'data_extraction_rules';

// expo-sqlite keeps its databases in `filesDir/SQLite`, which is in the `file` domain.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="SQLite" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="SQLite" />
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
const withoutDataExtraction: ConfigPlugin = (config) => {
  const configWithRules = withAndroidFile(config, {
    relativePath: `main/res/xml/${RESOURCE_NAME}.xml`,
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withoutDataExtraction;
