// Runs the steps of a release build that need neither Xcode nor the Android SDK.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');
const REACT_NATIVE_CLI = path.join(NODE_MODULES, 'react-native/cli.js');
const CODEGEN_CLI = path.join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const BYTES_PER_MEGABYTE = 1000 * 1000;
const MAX_BYTECODE_BYTES = 5.5 * BYTES_PER_MEGABYTE;

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const formatSize = byteCount => `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;

const assertEmpty = (violations, description) => {
  if (violations.length > 0) {
    throw new Error(`${description}: ${violations.join(', ')}`);
  }
};

/** Returns the command's stdout. Throws, with its output, if the exit status is not 0. */
const runCommand = (executable, args) => {
  const { error, status, stdout, stderr } = spawnSync(executable, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`${executable} ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
};

const runNodeScript = (scriptPath, args) => runCommand(process.execPath, [scriptPath, ...args]);

/** The dependencies that have a podspec, except react-native, which is not autolinked. */
const listNativeDependencies = () =>
  Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs.readdirSync(path.join(NODE_MODULES, name)).some(file => file.endsWith('.podspec')),
  );

const checkAutolinking = nativeDependencies => {
  const config = JSON.parse(runNodeScript(REACT_NATIVE_CLI, ['config']));
  for (const platform of PLATFORMS) {
    assertEmpty(
      nativeDependencies.filter(name => !config.dependencies[name]?.platforms[platform]),
      `Dependencies not autolinked on ${platform}`,
    );
  }
  console.log(`autolinking: ${nativeDependencies.length} dependencies on both platforms`);
};

const checkCodegen = (platform, nativeDependencies) => {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runNodeScript(CODEGEN_CLI, [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
  const generatedFileNames = fs
    .readdirSync(codegenDirectory, { recursive: true })
    .map(filePath => path.basename(filePath));
  const specNames = nativeDependencies
    .map(name => readJson(path.join(NODE_MODULES, name, 'package.json')).codegenConfig?.name)
    .filter(Boolean);
  assertEmpty(
    specNames.filter(specName => !generatedFileNames.includes(`${specName}.h`)),
    `Codegen specs without a header on ${platform}`,
  );
  console.log(`${platform}: generated ${specNames.length} codegen specs`);
};

const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also give Hermes an unminified bundle.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  return bundlePath;
};

const checkBundleSources = (platform, bundlePath) => {
  const developmentSources = readJson(`${bundlePath}.map`)
    .sources.map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]));
  assertEmpty(developmentSources, `Development files in the ${platform} release bundle`);
};

const compileBytecode = (platform, bundlePath) => {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(
    path.join(NODE_MODULES, 'hermes-compiler/hermesc', HERMES_COMPILERS[process.platform]),
    ['-O', '-w', '-emit-binary', '-output-source-map', `-out=${bytecodePath}`, bundlePath],
  );
  return bytecodePath;
};

const checkBytecodeSize = (platform, bytecodePath) => {
  const { size } = fs.statSync(bytecodePath);
  console.log(`${platform}: Hermes bytecode ${formatSize(size)}`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}`);
  }
};

const checkNative = () => {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const nativeDependencies = listNativeDependencies();
  checkAutolinking(nativeDependencies);
  for (const platform of PLATFORMS) {
    checkCodegen(platform, nativeDependencies);
    const bundlePath = buildBundle(platform);
    console.log(`${platform}: JavaScript bundle ${formatSize(fs.statSync(bundlePath).size)}`);
    checkBundleSources(platform, bundlePath);
    checkBytecodeSize(platform, compileBytecode(platform, bundlePath));
  }
};

checkNative();
