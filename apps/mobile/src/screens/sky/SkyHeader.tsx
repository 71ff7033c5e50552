import { getMoonAge, getMoonPhase } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VeiledLog } from '../../api/generatedApi';
import { getOldestVeiledLog } from '../../application/feed';
import { useHasUnreadNotifications } from '../../application/notifications';
import { useRuntime } from '../../application/runtimeContext';
import { useCurrentTime } from '../../application/useCurrentTime';
import { AppText } from '../../components/AppText';
import { Moon } from '../../components/artwork/Moon';
import { IconButton } from '../../components/IconButton';
import { MoonHeading } from '../../components/MoonHeading';
import { showToast } from '../../components/toast';
import { useToastAction } from '../../components/useAction';
import { spacing } from '../../theme/metrics';

const MOON_HEIGHT_FRACTION = 0.145;

type Props = Readonly<{
  isFeedEmpty: boolean;
  onOpenActivity: () => void;
  onOldestFound: (log: VeiledLog) => void;
}>;

export function SkyHeader({ isFeedEmpty, onOpenActivity, onOldestFound }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { height } = useWindowDimensions();
  const hasUnread = useHasUnreadNotifications();
  const currentTime = useCurrentTime();
  const moonAge = getMoonAge(currentTime);
  const phaseName = t(`phases.${getMoonPhase(currentTime)}`);
  const oldestSearch = useToastAction(async () => {
    const log = await getOldestVeiledLog(runtime);
    return log ? onOldestFound(log) : showToast(t('sky.nothingVeiled'));
  });
  return (
    <View style={styles.header}>
      {isFeedEmpty ? (
        <View style={{ paddingTop: height * 0.1 }}>
          <MoonHeading moonAge={moonAge} label={phaseName} title={t('sky.empty')} />
        </View>
      ) : (
        <>
          <Moon age={moonAge} diameter={Math.round(height * MOON_HEIGHT_FRACTION)} />
          <AppText role="heading" variant="displaySmall" isCentered style={styles.phase}>
            {phaseName}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('sky.subtitle')}
          </AppText>
        </>
      )}
      <View style={styles.actions}>
        <IconButton
          icon={hasUnread ? 'bell-badge-outline' : 'bell-outline'}
          color={hasUnread ? 'accent' : 'textSecondary'}
          label={hasUnread ? t('sky.unreadActivity') : t('activity.title')}
          onPress={onOpenActivity}
        />
        {!isFeedEmpty && (
          <IconButton
            icon="telescope"
            label={t('sky.findOldest')}
            isBusy={oldestSearch.isBusy}
            onPress={oldestSearch.run}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.huge,
    paddingBottom: spacing.extraLarge,
  },
  phase: { paddingTop: spacing.large },
  actions: {
    position: 'absolute',
    top: spacing.small,
    left: 6,
    right: 6,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
});
