import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordSegment } from '../../application/records';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { StatusMessage } from '../../components/lists/StatusMessage';

const SEGMENT_ICONS: Record<RecordSegment, IconName> = {
  mine: 'book-open-page-variant-outline',
  saved: 'bookmark-outline',
  observed: 'telescope',
};

type Props = Readonly<{
  segment: RecordSegment;
  isSearching: boolean;
  onOpenTab: (tab: 'Write' | 'Sky') => void;
}>;

export function RecordsEmptyState({ segment, isSearching, onOpenTab }: Props): ReactElement {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <StatusMessage
        icon="magnify"
        title={t('records.noMatches')}
        message={t('records.noMatchesHint')}
      />
    );
  }
  return (
    <StatusMessage
      icon={SEGMENT_ICONS[segment]}
      title={t('records.empty')}
      message={t(`records.emptyHints.${segment}`)}
    >
      {segment === 'mine' ? (
        <Button
          variant="secondary"
          isCompact
          icon="pencil-outline"
          label={t('common.writeLine')}
          onPress={() => onOpenTab('Write')}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="weather-night"
          label={t('records.openSky')}
          onPress={() => onOpenTab('Sky')}
        />
      )}
    </StatusMessage>
  );
}
