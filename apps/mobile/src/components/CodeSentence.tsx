import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';

type Props = Readonly<{
  /** A translated sentence that contains `code` once. */
  sentence: string;
  code: string;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}>;

/** Shows a sentence with its traveler code in the code typeface. */
export function CodeSentence({
  sentence,
  code,
  variant,
  color = 'textSecondary',
  isCentered,
}: Props): ReactElement {
  const [prefix, suffix] = sentence.split(code);
  return (
    <AppText variant={variant} color={color} isCentered={isCentered} style={styles.sentence}>
      {prefix}
      <AppText variant={variant} color="accent" style={styles.code}>
        {code}
      </AppText>
      {suffix}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sentence: { flexShrink: 1 },
  code: { fontFamily: typography.code.fontFamily, letterSpacing: typography.code.letterSpacing },
});
