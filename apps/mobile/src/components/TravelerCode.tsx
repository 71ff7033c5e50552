import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '../theme/typography';
import { spellCode } from './accessibility';
import { AppText } from './AppText';

export function TravelerCode({ code }: Readonly<{ code: string }>): ReactElement {
  return (
    <AppText
      testID="traveler-code"
      variant="codeDisplay"
      color="accent"
      isCentered
      aria-label={spellCode(code)}
      style={styles.code}
    >
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Balances the letter spacing after the last character.
  code: { paddingLeft: typography.codeDisplay.letterSpacing },
});
