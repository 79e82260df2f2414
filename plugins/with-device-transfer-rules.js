const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_SOURCE_PATH = path.join(__dirname, 'data-extraction-rules.xml');
const RULES_RESOURCE_PATH = 'app/src/main/res/xml/data_extraction_rules.xml';

/**
 * Limits what a direct transfer to a new phone copies. Since Android 12, `allowBackup` does not apply to it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDeviceTransferRules(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      await cp(
        RULES_SOURCE_PATH,
        path.join(projectConfig.modRequest.platformProjectRoot, RULES_RESOURCE_PATH),
      );
      return projectConfig;
    },
  ]);

  return withAndroidManifest(configWithRules, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};
