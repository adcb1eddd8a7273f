/** Builds the Android and iOS release bundles into dist/native and compiles them to Hermes bytecode. It needs no SDK. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, relative, resolve, sep} from 'node:path';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const PACKAGE_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');
const COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file, commandArguments) {
  execFileSync(file, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function assertNoDevSources(sourceMapPath) {
  const devSources = JSON.parse(readFileSync(sourceMapPath))
    .sources.map(source =>
      relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source)),
    )
    .filter(source => source.startsWith(`dev${sep}`));
  if (devSources.length > 0) {
    throw new Error(
      `A release bundle must not contain files from dev/: sourceMapPath=${sourceMapPath}, devSources=${devSources}`,
    );
  }
}

function buildBundle(platform) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'dist/native', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    join(PACKAGE_DIRECTORY, 'react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native release builds, where hermesc does the optimisation.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevSources(sourceMapPath);
  runCommand(
    join(
      PACKAGE_DIRECTORY,
      'hermes-compiler/hermesc',
      COMPILER_PATHS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  console.log(
    `${relative(PROJECT_DIRECTORY, bytecodePath)}: ${Math.round(statSync(bytecodePath).size / 1000)} kB`,
  );
}

['android', 'ios'].forEach(buildBundle);
