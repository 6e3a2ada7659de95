import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// A directory of src/ imports only from the rows below its own.
const LAYERS = [
  ['routes', 'live', 'jobs'],
  ['serializers'],
  ['services'],
  ['transports', 'database'],
  ['models'],
  ['utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: ['./src', './bin'], from: ['./dev', './test', './bench', './faults'] },
            { target: '.', from: '..', except: ['./server'] },
          ],
        },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
];
