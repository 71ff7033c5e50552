import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createConfig from '../app.config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  MOONLINE_API_URL: 'https://api.example.com',
  MOONLINE_OPERATOR_EMAIL: 'help@example.com',
};

let projectRoot;

function readSettings(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig({ projectRoot }).extra;
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'moonline-config-'));
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(projectRoot, { recursive: true });
});

test('embeds the settings of a release build', () => {
  expect(readSettings(RELEASE_ENVIRONMENT)).toEqual({
    apiUrl: 'https://api.example.com',
    operatorEmail: 'help@example.com',
  });
});

test('normalizes a pasted API address', () => {
  const environment = { ...RELEASE_ENVIRONMENT, MOONLINE_API_URL: ' HTTPS://API.example.com/\n' };

  expect(readSettings(environment).apiUrl).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://example.com/api'])(
  'refuses a release build with MOONLINE_API_URL %j',
  (apiUrl) => {
    const environment = { ...RELEASE_ENVIRONMENT, MOONLINE_API_URL: apiUrl };

    expect(() => readSettings(environment)).toThrow('MOONLINE_API_URL must be an https: origin');
  },
);

test.each([undefined, ' ', 'help'])(
  'refuses a release build with MOONLINE_OPERATOR_EMAIL %j',
  (operatorEmail) => {
    const environment = { ...RELEASE_ENVIRONMENT, MOONLINE_OPERATOR_EMAIL: operatorEmail };

    expect(() => readSettings(environment)).toThrow('MOONLINE_OPERATOR_EMAIL must be');
  },
);

test('refuses a release build that has a .env.production file', () => {
  writeFileSync(path.join(projectRoot, '.env.production'), '');

  expect(() => readSettings(RELEASE_ENVIRONMENT)).toThrow('move them to .env');
});

test('needs no setting for a development build', () => {
  expect(readSettings({ NODE_ENV: 'development' })).toEqual({
    operatorEmail: 'operator@example.com',
  });
});

test('accepts an HTTP API address in a development build', () => {
  const environment = { NODE_ENV: 'development', MOONLINE_API_URL: 'http://192.168.0.12:4000' };

  expect(readSettings(environment).apiUrl).toBe('http://192.168.0.12:4000');
});
