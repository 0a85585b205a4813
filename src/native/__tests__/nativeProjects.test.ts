import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import packageJson from '../../../package.json';

const PROJECT_ROOT = join(__dirname, '../../..');
const FONT_FILE_NAMES = readdirSync(join(PROJECT_ROOT, 'assets/fonts')).filter(
  name => name.endsWith('.ttf'),
);

const readProjectFile = path => readFileSync(join(PROJECT_ROOT, path), 'utf8');

test('the Android manifest queries for speech engines', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toMatch(
    /<queries>.*"android\.intent\.action\.TTS_SERVICE".*<\/queries>/s,
  );
});

test('the Android manifest declares the media playback service', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toMatch(
    /FOREGROUND_SERVICE_MEDIA_PLAYBACK.*VideoPlaybackService"[^>]*"mediaPlayback"/s,
  );
});

test('Info.plist allows audio in the background', () => {
  expect(readProjectFile('ios/Phrasetrail/Info.plist')).toMatch(
    /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
  );
});

test.each(FONT_FILE_NAMES)('the Xcode project copies %s', fileName => {
  expect(
    readProjectFile('ios/Phrasetrail.xcodeproj/project.pbxproj'),
  ).toContain(`${fileName} in Resources */,`);
});

test.each(FONT_FILE_NAMES)('Info.plist registers %s', fileName => {
  expect(readProjectFile('ios/Phrasetrail/Info.plist')).toContain(
    `<string>${fileName}</string>`,
  );
});

test.each(readdirSync(join(PROJECT_ROOT, 'generated/fonts')))(
  'the Xcode project copies the generated %s',
  fileName => {
    expect(
      readProjectFile('ios/Phrasetrail.xcodeproj/project.pbxproj'),
    ).toContain(`${fileName} in Resources */,`);
  },
);

test.each(
  readdirSync(join(PROJECT_ROOT, 'ios/Phrasetrail')).filter(name =>
    /\.(mm|swift)$/.test(name),
  ),
)('the Xcode project compiles %s', fileName => {
  expect(
    readProjectFile('ios/Phrasetrail.xcodeproj/project.pbxproj'),
  ).toContain(`${fileName} in Sources */,`);
});

test.each(readdirSync(join(__dirname, '../specs')))(
  'iOS has a provider for %s',
  fileName => {
    const moduleName = fileName.replace(/^Native|\.ts$/g, '');
    expect(packageJson.codegenConfig.ios.modulesProvider).toHaveProperty(
      moduleName,
      `PT${moduleName}`,
    );
  },
);

test('iOS has the version of package.json', () => {
  expect(readProjectFile('ios/Config/Shared.xcconfig')).toContain(
    `MARKETING_VERSION = ${packageJson.version}\n`,
  );
});

test.each(['en', 'zh-Hans'])(
  'the name and every permission explanation are in %s',
  language => {
    const listKeys = path =>
      readProjectFile(`ios/Phrasetrail/${path}`)
        .match(/CFBundleDisplayName|NS\w+UsageDescription/g)
        .sort();
    expect(listKeys(`${language}.lproj/InfoPlist.strings`)).toEqual(
      listKeys('Info.plist'),
    );
  },
);
