import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// Android's default is 6 MB. 20,000 spools with a dozen extra fields take about 16 MB, a cache
// write can hold two copies, and the rest is headroom for long comments. Nothing is preallocated.
const DATABASE_SIZE_MB = 128;

export default function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}
