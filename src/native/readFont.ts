import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';

/** Xcode copies each font to the root of the bundle, and Gradle to the asset directory fonts/. */
export async function readFont(fileName: string): Promise<Uint8Array> {
  return fromBase64(
    Platform.OS === 'ios'
      ? await readFile(`${MainBundlePath}/${fileName}`, 'base64')
      : await readFileAssets(`fonts/${fileName}`, 'base64'),
  );
}
