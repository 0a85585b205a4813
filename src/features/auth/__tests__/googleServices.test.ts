import {
  assertGoogleServices,
  GoogleServicesError,
} from '../logic/googleServices';

jest.useFakeTimers();

test('services that do not answer within 3 s count as missing', async () => {
  const result = assertGoogleServices({
    hasServices: () => new Promise(() => {}),
  });
  jest.advanceTimersByTime(3000);

  await expect(result).rejects.toThrow(GoogleServicesError);
});
