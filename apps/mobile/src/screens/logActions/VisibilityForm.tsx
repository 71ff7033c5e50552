import { getLogTextLimit, listBroaderRegions, parseText } from '@moonline/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Log } from '../../api/generatedApi';
import { updateLog } from '../../application/logs';
import { useRemotePhotoSource } from '../../application/photos';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconLabel } from '../../components/IconLabel';
import { PhotoThumbnail } from '../../components/logs/PhotoThumbnail';
import { VisibilitySelector } from '../../components/logs/VisibilitySelector';
import { RadioGroup } from '../../components/RadioGroup';
import { Confirmation } from '../../components/sheets/Confirmation';
import { Surface } from '../../components/Surface';
import { showToast } from '../../components/toast';
import { translateRegion } from '../../i18n/translateRegion';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

/** Sheet content that shows what a change of visibility will share before it makes the change. */
export function VisibilityForm({ log }: Readonly<{ log: Log }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const photoSource = useRemotePhotoSource(log.photoUrl);
  const [visibility, setVisibility] = useState(log.visibility);
  const [region, setRegion] = useState(log.region);

  const isShared = visibility !== 'private';
  const isTooLong = !parseText(log.text, getLogTextLimit(visibility)).isValid;
  const isRegionChanged = isShared && region !== log.region;
  const isVisibilityChanged = visibility !== log.visibility;
  const revealsAuthor =
    isShared && isVisibilityChanged && (log.visibility !== 'private' || !log.isTextEditable);

  return (
    <Confirmation
      title={t('logActions.visibilityTitle')}
      confirmLabel={t('logActions.changeVisibility')}
      isConfirmDisabled={isTooLong || !(isVisibilityChanged || isRegionChanged)}
      onConfirm={() =>
        updateLog(runtime, log.id, { visibility, region: isRegionChanged ? region : undefined })
      }
      onConfirmed={() => showToast(t('logActions.visibilityChanged'))}
    >
      <VisibilitySelector
        value={visibility}
        onChange={setVisibility}
        hint={
          visibility === 'public' && log.observedAt ? t('visibility.hints.observed') : undefined
        }
      />
      {isTooLong && (
        <ErrorMessage
          message={t('logActions.tooLongToShare', { limit: getLogTextLimit(visibility) })}
        />
      )}
      {/* Above the preview, so that it is read without scrolling. */}
      {revealsAuthor && (
        <IconLabel
          icon="information-outline"
          color="accent"
          label={t('logActions.revealsAuthor')}
        />
      )}
      {isShared && !isTooLong && (
        <Surface style={styles.preview}>
          <AppText variant="overline" color="textSecondary">
            {t('logActions.sharedContent')}
          </AppText>
          <View style={styles.content}>
            {photoSource && <PhotoThumbnail source={photoSource} />}
            <AppText variant="logText" style={styles.text}>
              {log.text}
            </AppText>
          </View>
          {log.musicUrl && <IconLabel icon="music-note" label={t('music.linkLabel')} />}
          <RadioGroup
            label={t('region.title')}
            options={listBroaderRegions(log.region).map((value) => ({
              value,
              label: translateRegion(t, value),
            }))}
            value={region}
            onChange={setRegion}
          />
        </Surface>
      )}
    </Confirmation>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: spacing.tiny, backgroundColor: colors.veiledSurface },
  content: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
