// Builds the iOS and Android release bundles, compiles them with hermesc, and checks their contents and size.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { SETTLEMENT_ADDRESS } = require('../chain/accounts');
const { ROOT_DIRECTORY } = require('../paths');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const MAX_BYTECODE_BYTES = 8_000_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\/|^src\/.*\.test\.js$|node_modules\/react-native-web\//;
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin' };

/** A release build refuses to run without these. The environment overrides them. */
const EXAMPLE_CONFIG = {
  KOBAN_API_URL: 'https://api.koban.example',
  KOBAN_CHAIN_ID: '1',
  KOBAN_SETTLEMENT_ADDRESS: SETTLEMENT_ADDRESS,
  KOBAN_EXPLORER_URL: 'https://explorer.koban.example',
};

function buildBundle(platform, bundlePath) {
  const args = [
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle's and Xcode's builds: hermesc does its own minification.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXAMPLE_CONFIG, ...process.env },
  });
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = require.resolve(`hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`);
  // -output-source-map moves the debug information out of the bytecode, as in a store build.
  const args = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath];
  if (process.env.HERMESC_EMULATOR) {
    execFileSync(process.env.HERMESC_EMULATOR, [hermesc, ...args]);
  } else {
    execFileSync(hermesc, args);
  }
}

function listModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(sourcePath => path.relative(ROOT_DIRECTORY, sourcePath));
}

function checkPlatform(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'main.jsbundle');
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'main.hbc');
  fs.mkdirSync(path.dirname(bundlePath), { recursive: true });

  buildBundle(platform, bundlePath);
  const modulePaths = listModules(bundlePath);
  const forbiddenPaths = modulePaths.filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains development modules: ${forbiddenPaths.join(', ')}`);
  }

  compileBytecode(bundlePath, bytecodePath);
  const { size } = fs.statSync(bytecodePath);
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(`the ${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes, got ${size}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

checkPlatform('ios');
checkPlatform('android');
