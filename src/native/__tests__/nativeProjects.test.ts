import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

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
