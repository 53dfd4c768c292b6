/** Builds both release bundles through hermesc, and runs autolinking and codegen. Needs no platform SDK. */
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage, ROOT_DIRECTORY } from '../runner/environment';
import { runCommand } from './run-command';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'var/bundles');
const HERMESC_BINARIES: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform],
);

function listDevSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.filter(source =>
    /^(dev|e2e|bench)[/\\]/.test(
      path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)),
    ),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const { dependencies } = JSON.parse(
  runCommand('npx', ['react-native', 'config']),
);
console.log(
  `Autolinking found ${Object.keys(dependencies).length} native libraries.`,
);

// One after the other: loading metro.config.js empties NativeWind's generated files.
for (const platform of ['android', 'ios']) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  runCommand('npx', [
    'react-native',
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    `${basePath}.js`,
    '--sourcemap-output',
    `${basePath}.map`,
  ]);
  const devSources = listDevSources(`${basePath}.map`);
  if (devSources.length > 0) {
    exitWithMessage(
      `The ${platform} bundle contains development code:\n${devSources.join(
        '\n',
      )}`,
    );
  }
  runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    `${basePath}-codegen`,
  ]);
  console.log(
    `${platform}: ${statSync(`${basePath}.hbc`).size} bytes of bytecode`,
  );
}
