import { getMoonAge } from '@moonline/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxEntry } from '../../application/outbox';
import { useLocalPhotoSource, useUploadFraction } from '../../application/photos';
import { joinLabels } from '../../components/accessibility';
import { AppText } from '../../components/AppText';
import type { LogStatus } from '../../components/logs/logStatus';
import { RecordCard } from '../../components/logs/RecordCard';
import { ProgressBar } from '../../components/ProgressBar';
import { translateError } from '../../i18n/translateError';

type Props = Readonly<{
  entry: OutboxEntry;
  caption: string;
  onShowActions: (entry: OutboxEntry) => void;
}>;

export const UnsentLogRow = memo(function UnsentLogRow({
  entry,
  caption,
  onShowActions,
}: Props): ReactElement {
  const { t } = useTranslation();
  const photoSource = useLocalPhotoSource(entry.photo);
  const uploadFraction = useUploadFraction(entry.id);
  const refusalMessage = entry.refusalCode && translateError(t, entry.refusalCode);
  const status: LogStatus = refusalMessage
    ? {
        icon: 'alert-circle-outline',
        color: 'danger',
        label: t('outbox.refused'),
        spokenLabel: joinLabels(t('outbox.refused'), refusalMessage),
      }
    : {
        icon: 'clock-outline',
        color: 'accent',
        label: uploadFraction === null ? t('outbox.waiting') : t('photo.uploading'),
      };
  return (
    <RecordCard
      log={entry}
      moonAge={getMoonAge(new Date(entry.writtenAt))}
      caption={caption}
      status={status}
      photoSource={photoSource}
      onPress={() => onShowActions(entry)}
      onShowActions={() => onShowActions(entry)}
    >
      {refusalMessage && (
        <AppText variant="caption" color="danger">
          {refusalMessage}
        </AppText>
      )}
      {uploadFraction !== null && (
        <ProgressBar label={t('photo.uploading')} fraction={uploadFraction} />
      )}
    </RecordCard>
  );
});
