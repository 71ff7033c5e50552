import { countCharacters, TEXT_LIMITS } from '@moonline/domain';
import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { CharacterCounter } from '../CharacterCounter';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Surface } from '../Surface';
import { TextField } from '../TextField';
import { PhotoThumbnail } from './PhotoThumbnail';

type Props = Readonly<{
  source: ImageSource;
  description: string;
  uploadFraction: number | null;
  onChangeDescription: (description: string) => void;
  onRemove: () => void;
}>;

export function PhotoField({
  source,
  description,
  uploadFraction,
  onChangeDescription,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const limit = TEXT_LIMITS.photoDescription;
  return (
    <Surface style={styles.card}>
      <PhotoThumbnail source={source} />
      {uploadFraction === null ? (
        <>
          <View style={styles.description}>
            <TextField
              isBorderless
              multiline
              submitBehavior="blurAndSubmit"
              style={styles.field}
              variant="body"
              label={t('photo.descriptionLabel')}
              placeholder={t('photo.descriptionPlaceholder')}
              returnKeyType="done"
              value={description}
              onChangeText={onChangeDescription}
            />
            {countCharacters(description) > limit && (
              <CharacterCounter text={description} limit={limit} />
            )}
          </View>
          <IconButton icon="close" size={20} label={t('photo.remove')} onPress={onRemove} />
        </>
      ) : (
        <View style={styles.progress}>
          <AppText color="textSecondary">{t('photo.uploading')}</AppText>
          <ProgressBar label={t('photo.uploading')} fraction={uploadFraction} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 6, paddingRight: 0 },
  field: { maxHeight: 110, paddingVertical: 13 },
  description: { flex: 1, paddingLeft: spacing.medium },
  progress: {
    flex: 1,
    gap: spacing.small,
    paddingLeft: spacing.medium,
    paddingRight: spacing.large,
  },
});
