import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Log } from '../../api/generatedApi';
import { translateRegion } from '../../i18n/translateRegion';
import { joinLabels } from '../accessibility';
import { AppText } from '../AppText';
import { CodeSentence } from '../CodeSentence';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { PressableSurface } from '../PressableSurface';
import { LogCardFooter } from './LogCardFooter';

type Props = Readonly<{ log: Log; onPress: () => void }>;

export function FeedLogCard({ log, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const origin = log.authorCode
    ? t('log.friendAuthor', { code: log.authorCode })
    : translateRegion(t, log.region);
  const label = joinLabels(
    log.text,
    t(`phases.${log.moonPhase}`),
    origin,
    log.photoUrl && t('log.hasPhoto'),
    log.musicUrl && t('log.hasMusic'),
    t('log.likeCount', { count: log.likeCount }),
    t('log.commentCount', { count: log.commentCount }),
  );
  return (
    <PressableSurface accessibilityLabel={label} onPress={onPress}>
      <AppText variant="logText">{log.text}</AppText>
      <LogCardFooter
        moonAge={log.moonAge}
        caption={
          log.authorCode ? (
            <CodeSentence sentence={origin} code={log.authorCode} variant="caption" />
          ) : (
            origin
          )
        }
      >
        {log.photoUrl && <Icon name="image-outline" size={16} />}
        {log.musicUrl && <Icon name="music-note" size={16} />}
        {log.likeCount > 0 && (
          <IconLabel
            icon={log.isLiked ? 'heart' : 'heart-outline'}
            color={log.isLiked ? 'accent' : 'textSecondary'}
            label={String(log.likeCount)}
          />
        )}
        {log.commentCount > 0 && (
          <IconLabel icon="comment-outline" label={String(log.commentCount)} />
        )}
      </LogCardFooter>
    </PressableSurface>
  );
}
