import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { downloadExport, shareExport } from '../../application/account';
import { useOutbox } from '../../application/outbox';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useCloseSheet } from '../../components/sheets/Sheet';
import { SheetContent } from '../../components/sheets/SheetContent';
import { SheetDismissButton } from '../../components/sheets/SheetDismissButton';
import { SheetHeading } from '../../components/sheets/SheetHeading';
import { showToast } from '../../components/toast';
import { useActionOnMount, useToastAction } from '../../components/useAction';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

/** Downloads the export as soon as it appears. Closing its sheet cancels the download. */
export function ExportPanel(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const unsentCount = useOutbox().length;
  const [abortController] = useState(() => new AbortController());
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  const sharing = useToastAction(async (uri: string) => {
    await shareExport(runtime, uri);
    if (unsentCount > 0) {
      showToast(t('export.unsentOmitted', { count: unsentCount }));
    }
  });
  const download = useActionOnMount(async () => {
    const uri = await downloadExport(runtime, {
      signal: abortController.signal,
      onProgress: setReceivedByteCount,
    });
    closeSheet(() => sharing.run(uri));
  });
  useEffect(() => () => abortController.abort(), [abortController]);

  return (
    <SheetContent
      footer={
        <>
          {' '}
          {download.errorMessage && <Button label={t('common.retry')} onPress={download.run} />}
          <SheetDismissButton />
        </>
      }
    >
      <SheetHeading title={t('export.action')} message={t('export.message')} />
      <View style={styles.status}>
        {download.errorMessage ? (
          <ErrorMessage message={download.errorMessage} />
        ) : (
          <>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
            <AppText color="accent">
              {receivedByteCount === 0
                ? t('export.preparing')
                : t('export.progress', { megabytes: (receivedByteCount / 1_000_000).toFixed(1) })}
            </AppText>
          </>
        )}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
  },
});
