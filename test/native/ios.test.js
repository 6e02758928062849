import {existsSync} from 'node:fs';
import {openSync} from 'fontkit';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {name, version} from '../../app.json';
import npmPackage from '../../package.json';
import {GLYPHS} from '../../src/config/icons';
import {FONTS} from '../../src/config/scales';
import {CLIPS} from '../../src/types/services';
import {LANGUAGES} from '../../src/types/text';
import {elements, ICON_PACKAGE, read} from '../support/projectFiles';

const APP = 'ios/Headsum';
const info = plist.parse(read(`${APP}/Info.plist`));
const {objects} = xcode.project(`${APP}.xcodeproj/project.pbxproj`).parseSync()
  .hash.project;
const unquoted = text => `${text}`.replace(/"/g, '');
const fontFiles = Object.values(FONTS).map(font => `${font}.ttf`);
const contentsOf = set =>
  JSON.parse(read(`${APP}/Images.xcassets/${set}/Contents.json`));

function filesOf(phase) {
  const [{files}] = Object.values(objects[`PBX${phase}BuildPhase`]);
  return files.map(({value}) =>
    unquoted(
      objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
    ),
  );
}

test('the fonts, the clips and the privacy manifest are bundled, and every file exists', () => {
  expect(filesOf('Resources')).toEqual(
    expect.arrayContaining([
      ...fontFiles.map(file => `../assets/fonts/${file}`),
      ...CLIPS.map(clip => `../assets/sounds/${clip}.wav`),
      'Headsum/PrivacyInfo.xcprivacy',
    ]),
  );
  const all = [...filesOf('Resources'), ...filesOf('Sources')];
  expect(all.filter(file => !existsSync(`ios/${file}`))).toEqual([]);
});

test('every font is listed, under its PostScript name', () => {
  const files = [
    ...fontFiles.map(file => `assets/fonts/${file}`),
    `${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`,
  ];
  const names = files.map(file => `${openSync(file).postscriptName}.ttf`);
  expect(names).toEqual([...fontFiles, 'MaterialDesignIcons.ttf']);
  expect([...info.UIAppFonts].sort()).toEqual(names.sort());
});

test('our glyph map agrees with the icon font’s own', () => {
  expect(
    JSON.parse(read(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`)),
  ).toMatchObject(GLYPHS);
});

test('both configurations have the app’s identity', () => {
  const identities = Object.values(objects.XCBuildConfiguration)
    .map(configuration => configuration.buildSettings)
    .filter(settings => settings?.PRODUCT_NAME)
    .map(each =>
      [
        each.PRODUCT_NAME,
        each.PRODUCT_BUNDLE_IDENTIFIER,
        each.MARKETING_VERSION,
      ].map(unquoted),
    );
  expect(identities).toEqual([
    [name, 'app.headsum', version],
    [name, 'app.headsum', npmPackage.version],
  ]);
});

test('the window comes from a scene delegate that is compiled', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const file = `Headsum/${scene.UISceneDelegateClassName.split('.')[1]}.swift`;
  expect(filesOf('Sources')).toContain(file);
  expect(read(`ios/${file}`)).toContain('UIWindow(windowScene:');
});

test('it speaks every language, stays upright on phones, and collects nothing', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([]);
  expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the icon is opaque, and the launch screen has its image and a dark colour', async () => {
  const imageOf = set =>
    sharp(
      `${APP}/Images.xcassets/${set}/${contentsOf(set).images[0].filename}`,
    ).metadata();
  const [{image}] = elements(`${APP}/LaunchScreen.storyboard`, 'imageView');
  const [background] = elements(`${APP}/LaunchScreen.storyboard`, 'color');
  expect(await imageOf('AppIcon.appiconset')).toMatchObject({
    width: 1024,
    hasAlpha: false,
  });
  expect(await imageOf(`${image}.imageset`)).toMatchObject({width: 360});
  expect(
    contentsOf(`${background.name}.colorset`).colors[1].appearances[0].value,
  ).toBe('dark');
});

test('react-native-sound has been patched to link AVFoundation', () => {
  expect(read('node_modules/react-native-sound/RNSound.podspec')).toMatch(
    /frameworks\s+= "AVFoundation"/,
  );
});
