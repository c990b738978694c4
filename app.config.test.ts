import createConfig from './app.config';

// Babel redirects reads of EXPO_PUBLIC_ variables to this module, which Jest cannot load.
jest.mock('expo/virtual/env', () => ({
  get env() {
    return process.env;
  },
}));

function setEnvironment(mode, dataUrl) {
  jest.replaceProperty(process, 'env', { NODE_ENV: mode, EXPO_PUBLIC_DATA_URL: dataUrl });
}

afterEach(() => jest.restoreAllMocks());

it('needs no data address for a development build', () => {
  setEnvironment('development', undefined);

  expect(createConfig().name).toBe('Chegadinho');
});

it('accepts an https directory for a release', () => {
  setEnvironment('production', 'https://example.invalid/data/');

  expect(createConfig().name).toBe('Chegadinho');
});

it.each([
  undefined,
  '',
  'http://example.invalid',
  'https://user@example.invalid',
  'https://example.invalid/?id=1',
])('fails a release whose data address is %p', (dataUrl) => {
  setEnvironment('production', dataUrl);

  expect(createConfig).toThrow('A release build needs EXPO_PUBLIC_DATA_URL');
});
