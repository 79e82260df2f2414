const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/**
 * Declares the URL schemes that `canOpenURL` may probe. Both systems hide every other installed app.
 * @type {import('expo/config-plugins').ConfigPlugin<{ ios: string[], android: string[] }>}
 */
module.exports = function withNavigationAppQueries(config, schemes) {
  const iosConfig = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.LSApplicationQueriesSchemes = schemes.ios;
    return plistConfig;
  });

  return withAndroidManifest(iosConfig, (manifestConfig) => {
    const intents = ['https', ...schemes.android].map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    manifestConfig.modResults.manifest.queries = [{ intent: intents }];
    return manifestConfig;
  });
};
