const fs = require('node:fs');
const path = require('node:path');

const CATALOGS = path.join(__dirname, '..', 'locales');
const BASE_LANGUAGE = 'en';

const PLIST_KEYS = {
    photos: 'NSPhotoLibraryUsageDescription',
    photosAdd: 'NSPhotoLibraryAddUsageDescription',
    camera: 'NSCameraUsageDescription',
    faceId: 'NSFaceIDUsageDescription',
};

const systemSection = (tag) =>
    JSON.parse(fs.readFileSync(path.join(CATALOGS, `${tag}.json`), 'utf8')).system;

/** Prebuild puts each value between quotes without escaping it. */
const escaped = (text) => JSON.stringify(text).slice(1, -1);

function plistStrings(tag) {
    const section = systemSection(tag);
    return Object.fromEntries(
        Object.entries(PLIST_KEYS).map(([name, key]) => {
            if (!section?.[name]) throw new Error(`locales/${tag}.json lacks system.${name}`);
            return [key, escaped(section[name])];
        }),
    );
}

/** The words of iOS's permission prompts: `base` in English, `locales` for every catalog. */
function usageStrings() {
    const tags = fs
        .readdirSync(CATALOGS)
        .filter((file) => file.endsWith('.json'))
        .map((file) => path.basename(file, '.json'));
    return {
        base: systemSection(BASE_LANGUAGE),
        locales: Object.fromEntries(tags.map((tag) => [tag, { ios: plistStrings(tag) }])),
    };
}

module.exports = { usageStrings };
