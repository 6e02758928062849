import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {relative} from 'node:path';
import {dependencies} from '../package.json';

const OUT = 'dist/phones';
const MAX_BYTECODE_MB = 2.8;
const UNSHIPPED =
  /^(dev|test|scripts)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_FOLDERS: Partial<Record<string, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}/hermesc`;

type Platform = 'android' | 'ios';

function reactNative(command: string): string {
  const cli = require.resolve('react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...command.split(' ')], {
    encoding: 'utf8',
  });
}

function checkLinking(platform: Platform) {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const native = Object.keys(dependencies).filter(name =>
    readdirSync(`node_modules/${name}`).includes('android'),
  );
  const missing = native.filter(name => !linked[name]?.platforms[platform]);
  assert.deepEqual(missing, [], `Not autolinked for ${platform}: ${missing}`);

  const generated = `${OUT}/codegen-${platform}`;
  reactNative(`codegen --platform ${platform} --outputPath ${generated}`);
  assert(readdirSync(generated).length > 0, 'Codegen wrote nothing.');
  console.log(
    `${platform}: ${native.length} native modules linked, codegen ran`,
  );
}

function compile(platform: Platform) {
  const bundle = `${OUT}/${platform}.js`;
  // Unminified, as Gradle and Xcode hand it to Hermes.
  reactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundle} --sourcemap-output ${bundle}.map --assets-dest ${OUT}/${platform}`,
  );
  const sources: string[] = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  ).sources;
  const paths = sources.map(source =>
    relative('.', source).replaceAll('\\', '/'),
  );
  assert(paths.includes('App.tsx'), 'The source map does not list the app.');
  assert.deepEqual(
    paths.filter(path => UNSHIPPED.test(path)),
    [],
  );

  const bytecode = `${OUT}/${platform}.hbc`;
  execFileSync(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);
  const megabytes = statSync(bytecode).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert(megabytes <= MAX_BYTECODE_MB, `The budget is ${MAX_BYTECODE_MB} MB.`);
}

rmSync(OUT, {recursive: true, force: true});
mkdirSync(OUT, {recursive: true});
for (const platform of ['android', 'ios'] as const) {
  checkLinking(platform);
  compile(platform);
}
