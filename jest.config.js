const SCRIPTS = '\\.[jt]sx?$';

const TRANSFORM = '<rootDir>/dev/testing/transform.js';
const APP_ALIAS = { '^@/(.*)$': '<rootDir>/app/src/$1' };

/** The starts of the names of packages that ship code which Node can't run as it is. */
const NEED_COMPILING = [
  '@?expo',
  '@?react-native',
  '@borewit',
  '@kingstinct',
  '@lodev09',
  '@react-navigation',
  'gifted-charts-core',
  'heroui-native',
  'lucide-react-native',
  'standard-navigation',
  'uniwind',
  'uuid',
];

function phoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { [SCRIPTS]: scripts, ...assets } = preset.transform;
  const babel = { ...scripts[1], configFile: require.resolve('./app/babel.config.js') };
  return {
    ...preset,
    displayName: platform,
    roots: ['app', 'dev'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...APP_ALIAS },
    testMatch: ['**/*.phone.test.ts?(x)'],
    resolver: '<rootDir>/dev/phone/testing/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/phone/testing/setup.ts'],
    transform: { '\\.(mjs|[jt]sx?)$': [TRANSFORM, babel], ...assets },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_COMPILING.join('|')})`],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  // A worker's heap grows with each file, until freeing it outlasts the half second it gets to exit.
  workerIdleMemoryLimit: '1200MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      // Reading a global is slow in Jest's sandbox, and Drizzle and jpeg-js read these in loops.
      sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
      roots: ['app', 'bench', 'contract', 'dev', 'server'],
      moduleNameMapper: APP_ALIAS,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
      transform: { [SCRIPTS]: [TRANSFORM, { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!uuid/|@borewit/)'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
