import { getNextPlanet } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Voyage } from '../../api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Surface } from '../Surface';

type Props = Readonly<{ voyage: Voyage; isLaunching: boolean; onLaunch: () => void }>;

export function LaunchWindowCard({ voyage, isLaunching, onLaunch }: Props): ReactElement {
  const { t } = useTranslation();
  const { planet, logCountAtPlanet, launchThreshold, canLaunch } = voyage;
  const nextPlanet = getNextPlanet(planet);
  if (nextPlanet === null || launchThreshold === null) {
    return (
      <Surface>
        <AppText>{t('voyage.finalTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('voyage.finalMessage')}
        </AppText>
      </Surface>
    );
  }
  const title = t('voyage.launchWindow', { planet: t(`planets.${nextPlanet}`) });
  return (
    <Surface style={styles.card}>
      <View style={styles.titleRow}>
        <AppText style={styles.title}>{title}</AppText>
        <AppText variant="code" color="accent">
          {Math.min(logCountAtPlanet, launchThreshold)}/{launchThreshold}
        </AppText>
      </View>
      <ProgressBar label={title} fraction={logCountAtPlanet / launchThreshold} />
      <AppText variant="caption" color="textSecondary">
        {canLaunch
          ? t('voyage.windowOpen')
          : t('voyage.remaining', {
              count: launchThreshold - logCountAtPlanet,
              planet: t(`planets.${planet}`),
            })}
      </AppText>
      {canLaunch && (
        <Button
          icon="rocket-launch-outline"
          label={t('voyage.launch')}
          isBusy={isLaunching}
          onPress={onLaunch}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
