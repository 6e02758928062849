const {readdirSync} = require('node:fs');
const path = require('node:path');
const reactNative = require('@react-native/eslint-config/flat');

// A folder of src/ imports only from the rows above its own.
const LAYERS = [
  ['types'],
  ['config'],
  ['utils'],
  ['techniques', 'storage', 'i18n', 'device'],
  ['hooks'],
  ['components'],
];
const PURE_FOLDERS = ['utils', 'techniques', 'storage'];
const SHARED_AREAS = ['common', 'layout', 'feedback'];
const AREAS = readdirSync(path.join(__dirname, 'src/components'), {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const barFolders = (folders, message) => ({
  regex: `^((\\.\\./)+|\\./src/)(${folders.join('|')})(/|$)`,
  message,
});
const UNSHIPPED = barFolders(
  ['dev', 'test', 'scripts'],
  'Nothing shipped imports dev, test or scripts.',
);
const DEVICE = barFolders(['device'], 'Only entry points import device.');
const IMPURE = {
  regex: '^@?(react|notifee)',
  message: 'Rules know nothing of React or native modules.',
};
const barImports = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map(folder =>
    barImports(
      [`src/${folder}/**`],
      UNSHIPPED,
      DEVICE,
      barFolders(
        [...LAYERS.slice(depth).flat(), 'App'].filter(name => name !== folder),
        'Imports run one way: see docs/architecture.md.',
      ),
      ...(PURE_FOLDERS.includes(folder) ? [IMPURE] : []),
    ),
  ),
);

const areaRules = AREAS.map(area =>
  barImports(
    [`src/components/${area}/**`],
    UNSHIPPED,
    DEVICE,
    barFolders(
      [...AREAS, 'App'].filter(
        name => name !== area && !SHARED_AREAS.includes(name),
      ),
      'Areas share code through common, layout and feedback.',
    ),
  ),
);

module.exports = [
  {ignores: ['android', 'ios', 'dist', 'coverage', 'test-results']},
  ...reactNative,
  {rules: {'react/react-in-jsx-scope': 'off'}},
  ...layerRules,
  ...areaRules,
  barImports(['App.tsx'], UNSHIPPED, DEVICE),
  barImports(['index.js'], UNSHIPPED),
  {
    files: ['index.js', 'App.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage'],
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'MemberExpression[object.name="Math"][property.name="random"]',
            'MemberExpression[object.name="Date"][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="moment"][arguments.length=0]',
          ].join(', '),
          message: 'The time and the seeds are handed in.',
        },
      ],
    },
  },
  {
    files: ['test/**'],
    languageOptions: {
      globals: {Buffer: 'readonly', expect: 'readonly', jest: 'readonly'},
    },
  },
];
