import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useRuntime } from '../../application/runtimeContext';
import { spellCode } from '../../components/accessibility';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Surface } from '../../components/Surface';
import { useAction } from '../../components/useAction';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

export function RecoveryCodeCard({
  recoveryCode,
}: Readonly<{ recoveryCode: string }>): ReactElement {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const [isCopied, setIsCopied] = useState(false);
  const copying = useAction(async () => {
    await services.clipboard.copyText(recoveryCode);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  });
  return (
    <Surface style={styles.card}>
      <AppText variant="overline" color="textSecondary">
        {t('recoveryCode.label')}
      </AppText>
      <AppText
        testID="recovery-code"
        variant="codeLarge"
        selectable
        aria-label={spellCode(recoveryCode)}
      >
        {recoveryCode}
      </AppText>
      <AppText color="textSecondary">
        {isCopied ? t('recoveryCode.clipboardWarning') : t('recoveryCode.explanation')}
      </AppText>
      {copying.errorMessage && <ErrorMessage message={copying.errorMessage} />}
      <Button
        variant="secondary"
        isCompact
        icon={isCopied ? 'check' : 'content-copy'}
        label={isCopied ? t('common.copied') : t('common.copy')}
        onPress={copying.run}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, borderColor: colors.selectedSurface },
});
