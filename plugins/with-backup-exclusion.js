const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS.join('\n')}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS.join('\n')}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12 on, `allowBackup: false` still lets a transfer to a new phone copy the app's data. */
module.exports = function withBackupExclusion(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
      return mod;
    },
  ]);
};
