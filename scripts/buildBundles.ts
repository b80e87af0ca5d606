import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_TOTAL_BYTES = 5_450_000;
const NON_RELEASE_MODULE_PATTERN =
  /^(dev|e2e|__tests__|server|node_modules[\\/]react-native-web)[\\/]/;
const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
];
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

function writeBundle(
  platform: string,
  bundlePath: string,
  assetsDirectory: string,
): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${assetsDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function assertOnlyReleaseModules(bundlePath: string): void {
  const { sections } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ) as {
    sections: { map: { sources: string[] } }[];
  };
  const modulePaths = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(
      `${bundlePath}.map does not list index.js relative to the project root`,
    );
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    NON_RELEASE_MODULE_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${bundlePath} contains non-release modules: ${forbiddenPaths.join(', ')}`,
    );
  }
}

/** Uses the flags of React Native's release builds. Returns the bytecode's path. */
function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

function countDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .reduce(
      (total, entry) =>
        total + statSync(path.join(entry.parentPath, entry.name)).size,
      0,
    );
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const assetsDirectory = path.join(outputDirectory, 'assets');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetsDirectory, { recursive: true });

  writeBundle(platform, bundlePath, assetsDirectory);
  assertOnlyReleaseModules(bundlePath);
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  const totalBytes = [assetsDirectory, ...FONT_DIRECTORIES].reduce(
    (total, directory) => total + countDirectoryBytes(directory),
    bytecodeBytes,
  );
  console.log(
    `${platform}: ${bytecodeBytes} bytes of bytecode, ${totalBytes} with assets and fonts`,
  );
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `${platform} bytecode, assets and fonts must total at most ${MAX_TOTAL_BYTES} bytes, received ${totalBytes}`,
    );
  }
}
