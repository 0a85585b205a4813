import {gzipSync, strToU8} from 'fflate';

/** Stands in for React Native's networking, which compresses a string body natively. */
export function encodeGzipBody(text: string): ArrayBuffer {
  return gzipSync(strToU8(text), {level: 1}).slice().buffer;
}
