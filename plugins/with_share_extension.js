/** Edits the iOS share extension, which expo-sharing writes anew on every prebuild. */
const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const { replaceOnce } = require('./native_text');

const FOLDER = 'expo-sharing-extension';

const TEXT_OR_NOTHING = `(UTType.text.identifier) {
      return await handleText(provider)
    }

    return nil
`;
const TEXT_OR_DATA = `(UTType.text.identifier), let text = await handleText(provider) {
      return text
    }

    return await handleFile(provider, type: .file, utType: .data)
`;

const KEEP_PAYLOAD = `          results.append(payload)
        }`;
const KEEP_OR_REPORT = `${KEEP_PAYLOAD} else {
          // The app reports an empty value as an item that was not handed over.
          results.append(SharePayload(type: .file, value: "", mimeType: "application/octet-stream", metadata: nil))
        }`;

const displayName = (name) => `<key>CFBundleDisplayName</key>\n    <string>${name}</string>`;

function editExtension(mod) {
    function edit(name, anchor, replacement) {
        const file = path.join(mod.modRequest.platformProjectRoot, FOLDER, name);
        fs.writeFileSync(file, replaceOnce(fs.readFileSync(file, 'utf8'), anchor, replacement));
    }

    edit('Info.plist', displayName('$(PRODUCT_NAME)'), displayName(mod.name));
    edit('ShareIntoViewController.swift', TEXT_OR_NOTHING, TEXT_OR_DATA);
    edit('ShareIntoViewController.swift', KEEP_PAYLOAD, KEEP_OR_REPORT);
    return mod;
}

module.exports = (config) => withDangerousMod(config, ['ios', editExtension]);
