/** Edits the iOS share extension, which expo-sharing writes anew on every prebuild. */
const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const { replaceOnce } = require('./native_text');

/** The name of the extension's folder, and of its target and group in Xcode. */
const FOLDER = 'expo-sharing-extension';
const MANIFEST = 'PrivacyInfo.xcprivacy';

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

/** Gives the extension a copy of the privacy manifest that prebuild has written for the app. */
function addPrivacyManifest(mod) {
    const { platformProjectRoot: root, projectName } = mod.modRequest;
    fs.copyFileSync(path.join(root, projectName, MANIFEST), path.join(root, FOLDER, MANIFEST));

    const project = mod.modResults;
    const group = project.findPBXGroupKey({ name: FOLDER });
    const file = project.addFile(MANIFEST, group, { lastKnownFileType: 'text.xml' });
    // Without --clean, the project has the file already.
    if (!file) return mod;
    file.uuid = project.generateUuid();
    project.addToPbxBuildFileSection(file);

    // Expo's helper finds a build phase by its name, and would take the app's for the extension's.
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, FOLDER);
    const phases = project.hash.project.objects.PBXResourcesBuildPhase;
    const resources = target.buildPhases.map(({ value }) => phases[value]).find(Boolean);
    resources.files.push({ value: file.uuid, comment: `${MANIFEST} in Resources` });
    return mod;
}

module.exports = (config) =>
    withXcodeProject(withDangerousMod(config, ['ios', editExtension]), addPrivacyManifest);
