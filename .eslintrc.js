const SERVER = [
  'firebase-admin*',
  'firebase-functions*',
  '**/functions/src/**',
];
const FIREBASE_SDK = ['app', 'auth', 'firestore', 'functions'].map(
  part => `firebase/${part}`,
);
const VIEWS = ['**/screens/**', '**/components/**', '**/navigation/**'];

/** Imports run one way: screens → hooks and stores → services → domain, and functions → domain. */
const layer = (files, patterns, paths = FIREBASE_SDK) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'functions/lib', 'android', 'ios', 'vendor'],
  reportUnusedDisableDirectives: true,
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**', 'e2e/**', 'rules/**'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', '{src,domain,console,functions}/**'],
      rules: { 'no-console': 'error' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['e2e/**', 'test/browser/**'],
      rules: { 'jest/valid-expect': 'off' },
    },
    layer(['domain/**'], [...SERVER, 'react*', '**/src/**', 'node:*']),
    layer(
      ['functions/**'],
      [
        'react*',
        '**/src/**',
        '!**/src/config',
        '!**/src/config/brand',
        '**/operator/**',
      ],
    ),
    layer(['operator/**'], ['**/scripts/**']),
    layer(['src/**'], SERVER),
    layer(['console/**'], [...SERVER, '**/screens/**', '**/src/navigation/**']),
    layer(
      ['src/services/**'],
      [...SERVER, ...VIEWS, '**/hooks/**', '**/stores/**'],
      [],
    ),
    layer(['src/stores/**', 'src/hooks/**'], [...SERVER, ...VIEWS]),
    layer(
      ['src/components/**'],
      [...SERVER, '**/screens/**', '**/services/**'],
    ),
    // A screen reaches a service through a hook beside it.
    layer(['src/screens/**/*.tsx'], [...SERVER, '**/services/**']),
  ],
};
