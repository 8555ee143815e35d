const { withMainActivity } = require('expo/config-plugins');

const SUPER_ON_CREATE_PATTERN = /super\.onCreate\(\w+\)/;

const ORIENTATION_CODE = `
    fun updateOrientation() {
      requestedOrientation = if (resources.configuration.smallestScreenWidthDp < 600) {
        android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
      } else {
        android.content.pm.ActivityInfo.SCREEN_ORIENTATION_UNSPECIFIED
      }
    }
    updateOrientation()
    addOnConfigurationChangedListener { updateOrientation() }`;

/** Keeps phones in portrait and lets tablets rotate. The manifest cannot depend on screen size. */
module.exports = function withAndroidPhonePortrait(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(ORIENTATION_CODE)) return modConfig;
    if (!SUPER_ON_CREATE_PATTERN.test(contents)) {
      throw new Error(`MainActivity has no match for ${SUPER_ON_CREATE_PATTERN}`);
    }
    modConfig.modResults.contents = contents.replace(
      SUPER_ON_CREATE_PATTERN,
      `$&${ORIENTATION_CODE}`,
    );
    return modConfig;
  });
};
