import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Log } from '../../api/generatedApi';
import { colors, type ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { CodeSentence } from '../CodeSentence';
import { Icon, type IconName } from '../Icon';
import { VISIBILITY_ICONS } from './logStatus';

/** Says who can read `log` and who first observed it. */
export function LogAudience({ log }: Readonly<{ log: Log }>): ReactElement {
  const { t } = useTranslation();
  const { authorCode, firstObserverCode, state, visibility } = log;

  function renderVisibility(): ReactNode {
    if (state === 'hidden') {
      return (
        <AudienceRow icon="eye-off-outline" iconColor="danger">
          {t('log.hiddenMessage')}
        </AudienceRow>
      );
    }
    if (visibility === 'public' && state === 'observed') {
      return null;
    }
    return (
      <AudienceRow icon={VISIBILITY_ICONS[visibility]} iconColor="textSecondary">
        {authorCode && !log.isViewerAuthor ? (
          <CodeSentence
            variant="caption"
            sentence={t('log.writtenByFriend', { code: authorCode })}
            code={authorCode}
          />
        ) : (
          t(`visibility.hints.${visibility}`)
        )}
      </AudienceRow>
    );
  }

  return (
    <View style={styles.section}>
      {renderVisibility()}
      {firstObserverCode && (
        <AudienceRow icon="telescope" iconColor="accent">
          <CodeSentence
            variant="caption"
            sentence={t('log.firstObserver', { code: firstObserverCode })}
            code={firstObserverCode}
          />
        </AudienceRow>
      )}
    </View>
  );
}

type RowProps = Readonly<{ icon: IconName; iconColor: ColorName; children: ReactNode }>;

function AudienceRow({ icon, iconColor, children }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} size={18} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.small,
    paddingVertical: spacing.medium,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});
