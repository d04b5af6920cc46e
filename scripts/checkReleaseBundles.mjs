// Builds each platform's release bytecode as Gradle and Xcode do, and prints its size. Fails if a
// release bundle has a module from dev/, or if the dev entry point does not bundle.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {resolve, sep} from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const BYTES_PER_MB = 1e6;

function runCommand(command, args) {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

// Both entry points use release settings, so the second reuses Metro's transform cache.
function buildBundle({platform, entryFile, bundleName}) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${bundleName}.${platform}.jsbundle`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function listDevSources(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.filter(source => source.startsWith(resolve('dev') + sep));
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  // -output-source-map moves the debug information out of the bytecode.
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkReleaseBundle(platform) {
  const bundlePath = buildBundle({platform, entryFile: 'index.js', bundleName: 'release'});
  const devSources = listDevSources(bundlePath);
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/:\n${devSources.join('\n')}`);
  }
  const sizeMb = statSync(compileBytecode(bundlePath)).size / BYTES_PER_MB;
  console.log(`${platform} release: ${sizeMb.toFixed(2)} MB of bytecode, no module from dev/`);
}

function checkDevBundle(platform) {
  const bundlePath = buildBundle({platform, entryFile: 'dev/index.js', bundleName: 'dev'});
  const devSourceCount = listDevSources(bundlePath).length;
  if (devSourceCount === 0) {
    throw new Error(
      `${bundlePath}.map lists no module from dev/, so the release check cannot fail.`,
    );
  }
  console.log(`${platform} dev entry point: ${devSourceCount} modules from dev/`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
PLATFORMS.forEach(checkReleaseBundle);
PLATFORMS.forEach(checkDevBundle);
