import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/androidBackupRules'),
        path.join(platformProjectRoot, 'app/src/main/res'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Device transfer keeps the database and the photos; cloud backup keeps the database. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleFiles, withRuleReferences]);

export default withAndroidBackupRules;
