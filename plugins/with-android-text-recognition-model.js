const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const META_DATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/** Has Google Play download the model at installation. Otherwise the first recognition fails. */
module.exports = function withAndroidTextRecognitionModel(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, META_DATA_NAME);
    application['meta-data'] ??= [];
    application['meta-data'].push({
      $: {
        'android:name': META_DATA_NAME,
        // This replaces expo-camera's entry, so it repeats that entry's barcode_ui.
        'android:value': 'barcode_ui,ocr',
        'tools:replace': 'android:value',
      },
    });
    return modConfig;
  });
};
