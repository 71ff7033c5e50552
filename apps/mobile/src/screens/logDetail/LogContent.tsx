import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Log } from '../../api/generatedApi';
import { useRemotePhotoSource } from '../../application/photos';
import { AppText } from '../../components/AppText';
import { MoonGlyph } from '../../components/artwork/MoonGlyph';
import { LogAudience } from '../../components/logs/LogAudience';
import { LogPhoto } from '../../components/logs/LogPhoto';
import { RevealAnimation } from '../../components/logs/RevealAnimation';
import { formatDate, getDisplayDate } from '../../i18n/dates';
import { translateRegion } from '../../i18n/translateRegion';
import type { StackRoutes } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { getLogTextVariant } from '../../theme/typography';
import { LogReactions } from './LogReactions';

type Props = Readonly<{
  log: Log;
  isNewlyOpened: boolean;
  onOpenPhoto: (photo: StackRoutes['Photo']) => void;
}>;

export function LogContent({ log, isNewlyOpened, onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoUrl } = log;
  const photoSource = useRemotePhotoSource(photoUrl);
  const photo = {
    aspectRatio: log.photoAspectRatio ?? 1,
    description: log.photoDescription ?? t('photo.label'),
  };
  const phaseAndDate = `${t(`phases.${log.moonPhase}`)} · ${formatDate(t, getDisplayDate(log), 'fullDate')}`;
  const text = (
    <AppText variant={getLogTextVariant(log.text)} selectable>
      {log.text}
    </AppText>
  );
  return (
    <View style={styles.content}>
      <View accessible style={styles.metadata}>
        <MoonGlyph age={log.moonAge} size={32} />
        <View style={styles.metadataText}>
          <AppText>{translateRegion(t, log.region)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {phaseAndDate}
          </AppText>
        </View>
      </View>
      {isNewlyOpened ? <RevealAnimation logId={log.id}>{text}</RevealAnimation> : text}
      {photoUrl && photoSource && (
        <LogPhoto
          source={photoSource}
          {...photo}
          onPress={() => onOpenPhoto({ photoUrl, ...photo })}
        />
      )}
      <LogReactions log={log} />
      <LogAudience log={log} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
  metadata: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  metadataText: { flex: 1 },
});
