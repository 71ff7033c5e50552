import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Draft } from '../../application/draft';
import { ActionChip } from '../../components/ActionChip';
import { AppText } from '../../components/AppText';
import { ErrorMessage } from '../../components/ErrorMessage';
import type { Action } from '../../components/useAction';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { DraftCounter } from './DraftCounter';
import { DraftPhoto } from './DraftPhoto';
import { MusicLinkField } from './MusicLinkField';

type Props = Readonly<{ photoAttachment: Action; isPosting: boolean }>;

export function DraftAttachments({ photoAttachment, isPosting }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<Draft>();
  const hasPhoto = useWatch({ control, name: 'photo', compute: (photo) => photo !== null });
  const [isMusicFieldOpen, setIsMusicFieldOpen] = useState(getValues('musicUrl') !== '');
  return (
    <>
      {photoAttachment.isBusy && (
        <View style={styles.row}>
          <ActivityIndicator color={colors.accent} />
          <AppText color="textSecondary">{t('photo.processing')}</AppText>
        </View>
      )}
      {photoAttachment.errorMessage && <ErrorMessage message={photoAttachment.errorMessage} />}
      {hasPhoto && <DraftPhoto isPosting={isPosting} />}
      {isMusicFieldOpen && <MusicLinkField onRemoved={() => setIsMusicFieldOpen(false)} />}
      <View style={styles.row}>
        <ActionChip
          icon="image-outline"
          label={t('photo.label')}
          isActive={hasPhoto}
          onPress={photoAttachment.run}
        />
        <ActionChip
          icon="music-note"
          label={t('music.label')}
          isActive={isMusicFieldOpen}
          onPress={() => setIsMusicFieldOpen(true)}
        />
        <View style={styles.counter}>
          <DraftCounter />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  counter: { marginLeft: 'auto' },
});
