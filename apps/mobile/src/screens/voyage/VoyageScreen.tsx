import type { Planet } from '@moonline/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../../application/device';
import { useRuntime } from '../../application/runtimeContext';
import { launchVoyage, useVoyage } from '../../application/voyage';
import { AppText } from '../../components/AppText';
import { PlanetIllustration } from '../../components/artwork/PlanetIllustration';
import { LoadFailure } from '../../components/lists/LoadFailure';
import { OfflineBadge } from '../../components/lists/OfflineBadge';
import { SkeletonCards } from '../../components/lists/SkeletonCards';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useToastAction } from '../../components/useAction';
import { LaunchAnimation } from '../../components/voyage/LaunchAnimation';
import { LaunchWindowCard } from '../../components/voyage/LaunchWindowCard';
import { StageList } from '../../components/voyage/StageList';
import { spacing } from '../../theme/metrics';

const PLANET_HEIGHT_FRACTION = 0.23;

export function VoyageScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const diameter = Math.round(useWindowDimensions().height * PLANET_HEIGHT_FRACTION);
  const { voyage, errorCode, refetchVoyage } = useVoyage();
  const [launch, setLaunch] = useState<{ fromPlanet: Planet; toPlanet: Planet } | null>(null);

  const launching = useToastAction(async (fromPlanet: Planet) => {
    const { planet: toPlanet } = await launchVoyage(runtime, fromPlanet);
    setLaunch({ fromPlanet, toPlanet });
    AccessibilityInfo.announceForAccessibility(
      t('voyage.arrived', { planet: t(`planets.${toPlanet}`) }),
    );
  });

  return (
    <Screen hasBottomBar>
      <ScrollView indicatorStyle="white">
        <TitleBar title={t('voyage.title')} />
        <View style={styles.content}>
          {!voyage &&
            (errorCode ? (
              <LoadFailure errorCode={errorCode} onRetry={refetchVoyage} />
            ) : (
              <SkeletonCards count={3} />
            ))}
          {voyage && (
            <>
              <View style={styles.illustration}>
                {launch ? (
                  <LaunchAnimation
                    {...launch}
                    diameter={diameter}
                    onFinished={() => setLaunch(null)}
                  />
                ) : (
                  <PlanetIllustration planet={voyage.planet} diameter={diameter} />
                )}
              </View>
              <View style={styles.heading}>
                <AppText role="heading" variant="display" isCentered>
                  {t(`planets.${voyage.planet}`)}
                </AppText>
                <AppText variant="caption" color="textSecondary" isCentered>
                  {t('voyage.totalLogCount', { count: voyage.totalLogCount })}
                </AppText>
              </View>
              {!isOnline && <OfflineBadge />}
              <LaunchWindowCard
                voyage={voyage}
                isLaunching={launching.isBusy}
                onLaunch={() => launching.run(voyage.planet)}
              />
              <StageList currentPlanet={voyage.planet} />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingBottom: spacing.large },
  illustration: { paddingTop: spacing.small, paddingBottom: spacing.small },
  heading: { paddingBottom: spacing.small },
});
