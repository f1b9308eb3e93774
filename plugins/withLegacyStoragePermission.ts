import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Limits the storage permission to Android 9 and older, where the picker's camera requires it. */
const withLegacyStoragePermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });

export default withLegacyStoragePermission;
