const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** With one include rule, Auto Backup excludes everything else: the database, images, settings and tokens. */
const INCLUDE_SNAPSHOTS = '<include domain="file" path="snapshots/" />';

const RULE_FILES = {
  // Android 11 and earlier.
  snapshot_backup_rules: `<full-backup-content>${INCLUDE_SNAPSHOTS}</full-backup-content>`,
  snapshot_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_SNAPSHOTS}</cloud-backup>
  <device-transfer>${INCLUDE_SNAPSHOTS}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  for (const [name, xml] of Object.entries(RULE_FILES))
    await fs.writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
  return config;
}

function referenceRuleFiles(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/snapshot_backup_rules',
    'android:dataExtractionRules': '@xml/snapshot_extraction_rules',
  });
  return config;
}

module.exports = function withSnapshotBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
};
