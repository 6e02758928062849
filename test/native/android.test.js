import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {name, version} from '../../app.json';
import {FONTS} from '../../src/config/scales';
import {CLIPS} from '../../src/types/services';
import {elements, read} from '../support/projectFiles';

const SOURCE = 'android/app/src';
const RES = `${SOURCE}/main/res`;
const manifest = (variant, tag) =>
  elements(`${SOURCE}/${variant}/AndroidManifest.xml`, tag);
const permissions = (variant, node) =>
  manifest(variant, 'uses-permission')
    .filter(permission => permission.node === node)
    .map(permission => permission.name.replace('android.permission.', ''));
const filesIn = folder =>
  readdirSync(folder, {recursive: true}).map(file => path.join(folder, file));

test('every XML file parses, and every resource that one names exists', () => {
  const xmlFiles = filesIn(SOURCE).filter(file => file.endsWith('.xml'));
  const defined = [
    ...filesIn(RES).map(
      file =>
        `@${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`,
    ),
    ...['color', 'string', 'style'].flatMap(kind =>
      xmlFiles.flatMap(file =>
        elements(file, kind).map(each => `@${kind}/${each.name}`),
      ),
    ),
  ];
  const named = xmlFiles.flatMap(file => read(file).match(/@\w+\/\w+/g) ?? []);
  expect(named).toContain('@mipmap/ic_launcher_monochrome');
  expect(named.filter(resource => !defined.includes(resource))).toEqual([]);
});

test('it asks only for what the reminder needs, and a release has no internet', () => {
  expect(permissions('main')).toEqual([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ]);
  expect(permissions('main', 'remove')).toContain('SCHEDULE_EXACT_ALARM');
  expect(permissions('release', 'remove')).toEqual(['INTERNET']);
  expect(permissions('debug')).toEqual(['INTERNET']);
});

test('backup, mirroring and predictive back are off', () => {
  expect(manifest('main', 'application')).toMatchObject([
    {
      allowBackup: 'false',
      supportsRtl: 'false',
      enableOnBackInvokedCallback: 'false',
    },
  ]);
});

test('the build has the app’s identity, and never signs a release with the debug key', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toContain('applicationId "app.headsum"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(gradle).not.toMatch(/debug/);
  expect(read('android/build.gradle')).toContain(
    '@notifee/react-native/android/libs',
  );
  expect(read('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('the activity sets the fragment factory before it restores anything', () => {
  const activity = read(`${SOURCE}/main/java/app/headsum/MainActivity.kt`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  expect(activity).toContain(`"${name}"`);
});

test.each([
  ...Object.values(FONTS).map(font => [
    `fonts/${font}.ttf`,
    `assets/fonts/${font}.ttf`,
  ]),
  ...CLIPS.map(clip => [`sounds/${clip}.wav`, `res/raw/${clip}.wav`]),
])('assets/%s is in the project as %s', (asset, copy) => {
  expect(
    readFileSync(`${SOURCE}/main/${copy}`).equals(
      readFileSync(`assets/${asset}`),
    ),
  ).toBe(true);
});

test('what is looked up by name is kept from shrinking', () => {
  const [{keep}] = elements(`${RES}/raw/headsum_keep.xml`, 'resources');
  expect(keep.split(',')).toEqual([
    ...CLIPS.map(clip => `@raw/${clip}`),
    '@drawable/ic_notification',
  ]);
});

test('the notification icon is white on transparent', async () => {
  const {channels} = await sharp(
    `${RES}/drawable-xxhdpi/ic_notification.png`,
  ).stats();
  expect(channels.map(({min, max}) => [min, max])).toEqual([
    [255, 255],
    [255, 255],
    [255, 255],
    [0, 255],
  ]);
});
