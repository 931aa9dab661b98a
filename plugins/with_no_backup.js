/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. This does. */
const path = require('node:path');
const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    XML,
} = require('expo/config-plugins');

const RULES = 'no_backup_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeRules(mod) {
    const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
    const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
    await XML.writeXMLAsync({
        path: path.join(resources, 'xml', `${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
    });
    return mod;
}

function pointAtRules(mod) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    application.$['android:fullBackupContent'] = 'false';
    return mod;
}

module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointAtRules);
