const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyRules(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
  await cp(path.join(__dirname, 'android-backup-rules'), outputDirectory, { recursive: true });
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** Puts the library in Android's backups. expo-secure-store's own rules would leave it out. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
};
