const ES_MODULES = [
    '@noble',
    'cbor-x',
    'nativewind',
    'i18n-js',
    'make-plural',
    'mime',
    'zustand',
    'uuid',
    'image-dimensions',
    'valibot',
];

function project(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [untransformed, ...neverTransformed] = preset.transformIgnorePatterns;
    const [, babel] = preset.transform['\\.[jt]sx?$'];
    return {
        ...preset,
        displayName: platform,
        testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
        modulePathIgnorePatterns: ['<rootDir>/(dist|build|ios|android)/'],
        setupFilesAfterEnv: ['<rootDir>/tests/phone/fakes/setup.js'],
        transform: {
            '\\.css$': ['<rootDir>/tests/phone/fakes/compile_styles.cjs', { platform }],
            ...preset.transform,
            '\\.mjs$': ['babel-jest', babel],
        },
        transformIgnorePatterns: [
            untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
            ...neverTransformed,
        ],
    };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 30_000 };
