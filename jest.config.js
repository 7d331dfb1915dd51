const path = require('node:path');

const APP = path.join(__dirname, 'apps/mobile');
const cacheDirectory = path.join(__dirname, '.cache/jest');

/** Published as ES modules or with Flow types, so Jest must compile them. Matched by prefix. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@exodus/bytes',
  'uuid',
];

/** They need nothing of Expo's Babel preset, and Sucrase compiles them many times faster. */
const PLAIN_SOURCE =
  '/(packages/domain|node_modules/(@react-navigation|@shopify|@reduxjs|react-redux|immer|@exodus|@zip.js|uuid))/.*\\.[jt]s$';

/**
 * @param {'ios' | 'android'} platform
 * @param {string} testFiles
 * @returns {import('jest').Config}
 */
function appProject(platform, testFiles) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    rootDir: APP,
    roots: ['<rootDir>/src'],
    cacheDirectory,
    testMatch: [`**/__tests__/**/${testFiles}`],
    testEnvironment: '<rootDir>/src/test-utils/sqliteEnvironment.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/test-utils/libraryMocks.ts'],
    transform: {
      [PLAIN_SOURCE]: '@sucrase/jest-plugin',
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          ...babelOptions,
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first story of a file also compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/packages', '<rootDir>/scripts'],
      cacheDirectory,
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.(ts|mjs)$': '@sucrase/jest-plugin' },
    },
    appProject('ios', '*.test.ts?(x)'),
    appProject('android', '*.platforms.test.ts?(x)'),
  ],
};
