import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import Config from 'react-native-config';

import {createAppleSignIn} from '../appleSignIn';
import {createGoogleSignIn} from '../googleSignIn';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-config', () => ({}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0},
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(async () => null),
  },
}));

beforeEach(() => {
  Object.assign(Config, {
    GOOGLE_WEB_CLIENT_ID: 'web',
    GOOGLE_IOS_CLIENT_ID: 'ios',
  });
});

test('cancelling Apple’s sheet is not an error', async () => {
  appleAuth.performRequest.mockRejectedValue({code: '1001'});
  expect(await createAppleSignIn().requestCredential()).toBeNull();
});

test('another failure of Apple’s sheet rejects', async () => {
  appleAuth.performRequest.mockRejectedValue({code: '1004'});
  await expect(createAppleSignIn().requestCredential()).rejects.toEqual({
    code: '1004',
  });
});

test('cancelling Google’s sheet is not an error', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});
  expect(await createGoogleSignIn().requestCredential()).toBeNull();
});

test('Google’s session ends once its token is read', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: 'token'},
  });
  expect(await createGoogleSignIn().requestCredential()).toEqual({
    identityToken: 'token',
  });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('missing Google services are reported without the update dialog', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Unavailable'));
  expect(await createGoogleSignIn().hasServices()).toBe(false);
  expect(GoogleSignin.hasPlayServices).toHaveBeenCalledWith({
    showPlayServicesUpdateDialog: false,
  });
});

test.each(['GOOGLE_WEB_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID'])(
  'an iOS build without %s offers no Google sign-in',
  name => {
    Config[name] = '';
    expect(createGoogleSignIn()).toBeNull();
  },
);
