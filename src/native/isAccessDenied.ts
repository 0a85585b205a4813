/** The properties that React Native gives the rejection of a native call. */
interface NativeError {
  /** On Android, the class of the exception. */
  name?: string;
  message?: string;
  code?: string;
  userInfo?: {NSUnderlyingError?: {domain: string; code: string}} | null;
}

/** As `domain:code`, the form in which react-native-fs reports them. */
const IOS_DENIAL_CODES = [
  'NSCocoaErrorDomain:257', // NSFileReadNoPermissionError
  'NSCocoaErrorDomain:513', // NSFileWriteNoPermissionError
  'NSPOSIXErrorDomain:1', // EPERM
  'NSPOSIXErrorDomain:13', // EACCES
];

/** Android names the errno of a FileNotFoundException only in its message, which is never translated. */
const ANDROID_DENIAL_ERRNO = /: (EACCES|EPERM) \(/;

export function isAccessDenied({
  name,
  message = '',
  code = '',
  userInfo,
}: NativeError): boolean {
  const cause = userInfo?.NSUnderlyingError;
  return (
    name === 'java.lang.SecurityException' ||
    ANDROID_DENIAL_ERRNO.test(message) ||
    IOS_DENIAL_CODES.includes(code) ||
    (cause !== undefined &&
      IOS_DENIAL_CODES.includes(`${cause.domain}:${cause.code}`))
  );
}
