import {parseConfig, parseProductionConfig} from '../config';

const REQUIRED_VARIABLES = {
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'sign-in@example.com',
};

test.each(Object.keys(REQUIRED_VARIABLES))('%s has no default', name => {
  expect(() => parseConfig({...REQUIRED_VARIABLES, [name]: ''})).toThrow(name);
});

test.each([
  ['AUTH_SECRET', 'short'],
  ['SMTP_URL', 'https://smtp.example.com'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({...REQUIRED_VARIABLES, [name]: value})).toThrow(
    name,
  );
});

test('an empty variable takes its default', () => {
  expect(parseConfig({...REQUIRED_VARIABLES, PORT: ''}).port).toBe(3000);
});

test('production requires a language model', () => {
  expect(() => parseProductionConfig(REQUIRED_VARIABLES)).toThrow(
    'LANGUAGE_MODEL_URL',
  );
});

test("a language model's address requires its name", () => {
  expect(() =>
    parseConfig({
      ...REQUIRED_VARIABLES,
      LANGUAGE_MODEL_URL: 'http://model.example/v1',
    }),
  ).toThrow('LANGUAGE_MODEL_NAME');
});
