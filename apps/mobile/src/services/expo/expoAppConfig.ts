import Constants from 'expo-constants';

import type { AppConfig } from '../appConfig';

const DEV_API_PORT = 3000;

/** `hostUri` is Metro's address as the phone sees it. The dev API runs on the same computer. */
function getDevApiUrl(hostUri: string | undefined): string {
  if (!hostUri) {
    throw new Error('MOONLINE_API_URL was not set for this build, and hostUri is absent');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_API_PORT}`;
}

/** Reads the values that app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  const { extra, hostUri, version } = Constants.expoConfig ?? {};
  if (!extra || !version) {
    throw new Error('Constants.expoConfig lacks extra or version');
  }
  return {
    apiUrl: extra.apiUrl ?? getDevApiUrl(hostUri),
    appVersion: version,
    operatorEmail: extra.operatorEmail,
  };
}
