import type { TextStyle } from 'react-native';

// One family per weight and no fontWeight: on Android a weight can select the system font.
export const fontFamilies = {
  serif: 'GowunBatang_400Regular',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 28, lineHeight: 38 },
  displaySmall: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 36 },
  logText: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 28 },
  excerpt: { fontFamily: fontFamilies.serif, fontSize: 16, lineHeight: 24 },
  codeDisplay: { fontFamily: fontFamilies.mono, fontSize: 48, lineHeight: 60, letterSpacing: 8 },
  codeLarge: { fontFamily: fontFamilies.mono, fontSize: 18, lineHeight: 26, letterSpacing: 1.44 },
  code: { fontFamily: fontFamilies.mono, fontSize: 14, lineHeight: 18, letterSpacing: 1.12 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  buttonSmall: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large styles start large, so they follow the system text size less far. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= typography.title.fontSize ? 1.4 : 2;
}

const MAX_DISPLAY_TEXT_LENGTH = 280;

/** A long private log reads better as a paragraph than at display size. */
export function getLogTextVariant(text: string): TextVariant {
  return text.length > MAX_DISPLAY_TEXT_LENGTH ? 'logText' : 'displaySmall';
}
