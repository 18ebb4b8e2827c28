// Packages that ship only ES modules, which Jest must transform.
const esModulePackages = [
  '@borewit',
  '@dicebear',
  '@exodus',
  '@tokenizer',
  '@tus',
  'approx-string-match',
  'brotli',
  'content-type',
  'dfa',
  'file-type',
  'fontkit',
  'get-port',
  'jose',
  'linebreak',
  'llama-tokenizer-js',
  'marked',
  'media-typer',
  'music-metadata',
  'node-diff3',
  'saxen',
  'png-js',
  'restructure',
  'srvx',
  'stemmer',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'unicode-properties',
  'unicode-trie',
  'uuid',
  'win-guid',
];
const reactNativePackages = [
  '@?react-native[^/]*',
  '@?expo[^/]*',
  '@?firebase',
  '@react-navigation',
  '@shopify',
  '@tamagui',
  'lucide-react-native',
];

const createIgnorePatterns = (packageNames) => [`/node_modules/(?!(${packageNames.join('|')})/)`];
const modulePathIgnorePatterns = ['<rootDir>/.data/', '<rootDir>/(functions|media-server|dev)/dist/'];

// Jest 29 cannot match this package's `exports` pattern.
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

const createNodeProject = (displayName, directory) => ({
  displayName,
  testEnvironment: 'node',
  resolver: '<rootDir>/test/scripts/jestResolver.js',
  testMatch: [`<rootDir>/test/${directory}/**/*.test.ts`],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: createIgnorePatterns(esModulePackages),
  modulePathIgnorePatterns,
  moduleNameMapper,
});

const createPhoneProject = (platform, pattern) => {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  // The preset leaves `import()` for Metro to compile, and does not read `reactCompiler` from app.config.ts.
  const caller = { ...options.caller, supportsReactCompiler: true };
  const babelTransform = [
    transformer,
    { ...options, caller, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/test/scripts/setUpPhoneGlobals.js', 'react-native-gesture-handler/jestSetup'],
    testMatch: [`<rootDir>/test/unit/${pattern}`],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: createIgnorePatterns([...esModulePackages, ...reactNativePackages]),
    modulePathIgnorePatterns,
    // Metro follows this package's `browser` field; Jest does not.
    moduleNameMapper: { ...moduleNameMapper, '^tus-js-client$': 'tus-js-client/lib.es5/browser' },
  };
};

// `.test.ts` files run in plain Node; `.test.tsx` files run under the React Native presets.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', 'unit'),
    createPhoneProject('ios', '**/*.test.tsx'),
    createPhoneProject('android', 'entry/*.test.tsx'),
    createNodeProject('rules', 'rules'),
    {
      ...createNodeProject('integration', 'integration'),
      resolver: '<rootDir>/test/scripts/webChannelResolver.js',
      setupFiles: ['<rootDir>/test/scripts/setUpWebChannel.js'],
    },
  ],
};
