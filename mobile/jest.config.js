const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [scripts, [babelJest, babel]] = Object.entries(preset.transform).find(
    ([, [transformer]]) => transformer === 'babel-jest',
  );
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: {
      [scripts]: [
        babelJest,
        { ...babel, plugins: [require.resolve('./test/support/lazy-imports')] },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|gifted-charts-core|nativewind|supercluster|kdbush))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // Their Node builds, so that calls really reach the stand-in.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
