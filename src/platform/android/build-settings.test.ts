import createAppConfig from '../../../app.config';
import { readBuildSettings } from './build-settings';

const API_KEY = '0123456789abcdef0123456789abcdef';

function readSettings(environment) {
  Object.assign(process.env, { BUGSNAG_API_KEY: '', FULL_VERSION_URL: '', ...environment });
  return readBuildSettings(JSON.parse(JSON.stringify(createAppConfig())));
}

test('blank variables give null settings', () => {
  expect(readSettings({})).toMatchObject({
    bugsnagApiKey: null,
    buildInfo: { fullVersionUrl: null },
  });
});

test('variables reach the app without surrounding whitespace', () => {
  const environment = {
    BUGSNAG_API_KEY: `${API_KEY}\n`,
    FULL_VERSION_URL: ' https://example.com ',
  };

  expect(readSettings(environment)).toMatchObject({
    bugsnagApiKey: API_KEY,
    buildInfo: { fullVersionUrl: 'https://example.com' },
  });
});

test.each(['BUGSNAG_API_KEY', 'FULL_VERSION_URL'])('an invalid %s fails the build', (name) => {
  expect(() => readSettings({ [name]: 'invalid' })).toThrow(`${name} must be`);
});
