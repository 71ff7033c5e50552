/// <reference types="node" />
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import path from 'node:path';

import englishLocale from './locales/en.json';
import packageJson from './package.json';

const APP_ID = 'app.moonline.mobile';
const BACKGROUND_COLOR = '#070A18';
/** Darker than the theme's accent, because Android also draws it on a light notification shade. */
const NOTIFICATION_COLOR = '#8A7433';
const DEV_OPERATOR_EMAIL = 'operator@example.com';

/** Returns undefined for a development build that uses the API on Metro's host. */
function readApiUrl(isRelease: boolean): string | undefined {
  const value = process.env.MOONLINE_API_URL?.trim() ?? '';
  if (!value && !isRelease) {
    return undefined;
  }
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!url || !protocols.includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `MOONLINE_API_URL must be an ${protocols.join(' or ')} origin with no path, such as https://api.example.com; received "${value}"`,
    );
  }
  return url.origin;
}

function readOperatorEmail(isRelease: boolean): string {
  const value = process.env.MOONLINE_OPERATOR_EMAIL?.trim() ?? '';
  if (!value && !isRelease) {
    return DEV_OPERATOR_EMAIL;
  }
  if (!/^[\w.+-]+@[\w-]+(\.[\w-]+)+$/.test(value)) {
    throw new Error(
      `MOONLINE_OPERATOR_EMAIL must be an e-mail address, such as ${DEV_OPERATOR_EMAIL}; received "${value}"`,
    );
  }
  return value;
}

/** The bundling step would validate these files' values, but the app would ship without them. */
function assertNoProductionEnvFile(projectRoot: string): void {
  for (const filename of ['.env.production', '.env.production.local']) {
    if (existsSync(path.join(projectRoot, filename))) {
      throw new Error(
        `Xcode and Gradle do not embed the settings in ${filename}; move them to .env`,
      );
    }
  }
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo CLI sets NODE_ENV for `expo export` and for the bundling step of a native release build.
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease) {
    assertNoProductionEnvFile(projectRoot);
  }

  return {
    name: 'Moonline',
    slug: 'moonline',
    scheme: 'moonline',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: { en: './locales/en.json', ko: './locales/ko.json' },
    extra: { apiUrl: readApiUrl(isRelease), operatorEmail: readOperatorEmail(isRelease) },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...englishLocale.ios,
        CFBundleAllowMixedLocalizations: true,
        NSLocationDefaultAccuracyReduced: true,
      },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './assets/adaptiveIconForeground.png',
        backgroundImage: './assets/adaptiveIconBackground.png',
        monochromeImage: './assets/adaptiveIconMonochrome.png',
      },
      // React Navigation handles the back button through BackHandler and has no predictive back.
      predictiveBackGestureEnabled: false,
    },
    plugins: [
      './plugins/withoutUnusedPermissions.ts',
      'expo-background-task',
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
      'expo-local-authentication',
      ['expo-localization', { supportedLocales: ['en', 'ko'], supportsRTL: false }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notificationIcon.png', color: NOTIFICATION_COLOR }],
      'expo-secure-store',
      [
        'expo-splash-screen',
        { image: './assets/splashIcon.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-status-bar', { style: 'light' }],
    ],
  };
}
