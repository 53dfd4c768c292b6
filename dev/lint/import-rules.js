const { readdirSync } = require('node:fs');
const path = require('node:path');

/** Each directory of src/ may import only from those after it. */
const LAYERS = [
  'native',
  'navigation',
  'screens',
  'mini-apps',
  'templates',
  'features',
  'permissions',
  'components',
  'store',
  'api',
  'db',
  'services',
  'theme',
  'i18n',
  'lib',
];

function listDirectories(directory) {
  return readdirSync(path.join(__dirname, '../..', directory), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory())
    .map(entry => `${directory}/${entry.name}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
  message:
    'A directory imports only from those below it (docs/architecture.md).',
}));

const miniAppZones = listDirectories('src/mini-apps')
  .flatMap(listDirectories)
  .map(directory => ({
    target: directory,
    from: 'src/mini-apps',
    except: [path.relative('src/mini-apps', directory)],
    message: 'No mini-app imports another. Move shared code to src/features.',
  }));

exports.importZones = [
  ...layerZones,
  ...miniAppZones,
  {
    target: 'src/screens',
    from: 'src/mini-apps',
    message: 'The shell reaches mini-apps through their manifests.',
  },
  {
    target: ['src', 'App.tsx'],
    from: ['dev', 'e2e', 'bench'],
    message: 'The app works with dev/ deleted.',
  },
  {
    target: 'App.tsx',
    from: 'src/native',
    message: 'Only the phone entries import src/native.',
  },
];

exports.oversizedImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.6 MB.',
  },
  {
    name: 'lucide-react-native/icons',
    message: 'Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'lodash-es',
    message: 'Import lodash-es/<name>; the barrel adds 260 kB.',
  },
];

/** Libraries that need hardware or an OS service. */
exports.nativeLibraries = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-voice/*',
  '@sentry/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-qrcode-svg',
  '!react-native-reanimated',
  '!react-native-safe-area-context',
  '!react-native-svg',
  '!react-native-worklets',
  '!@ronradtke/*',
];
