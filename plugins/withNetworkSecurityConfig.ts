import fs from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ExportedConfigWithProps,
} from 'expo/config-plugins';

type ManifestConfig = ExportedConfigWithProps<AndroidConfig.Manifest.AndroidManifest>;

const RESOURCE_NAME = 'network_security_config';

// Android fixes cleartext exceptions at build time, when the server's host is not known, so the HTTP
// client restricts cleartext to the trusted host. User CAs serve private certificates.
const RESOURCE_XML = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

async function writeResource(modConfig: ExportedConfigWithProps): Promise<ExportedConfigWithProps> {
  const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(xmlDirectory, { recursive: true });
  await fs.writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RESOURCE_XML);
  return modConfig;
}

function referenceResource(modConfig: ManifestConfig): ManifestConfig {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

export default function withNetworkSecurityConfig(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResource]),
    referenceResource,
  );
}
