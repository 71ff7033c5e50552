import { PLANETS, type Planet } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { PlanetIllustration } from '../artwork/PlanetIllustration';

const PLANET_DIAMETER = 28;

export function StageList({ currentPlanet }: Readonly<{ currentPlanet: Planet }>): ReactElement {
  const { t } = useTranslation();
  const currentIndex = PLANETS.indexOf(currentPlanet);
  return (
    <View
      accessible
      aria-label={t('voyage.stage', { number: currentIndex + 1, total: PLANETS.length })}
      style={styles.list}
    >
      {PLANETS.map((planet, index) => (
        <View key={planet} style={styles.stage}>
          {index > 0 && (
            <View style={[styles.connector, index <= currentIndex && styles.completedConnector]} />
          )}
          <View style={index > currentIndex && styles.unreached}>
            <PlanetIllustration planet={planet} diameter={PLANET_DIAMETER} />
          </View>
          <AppText
            variant="caption"
            color={index === currentIndex ? 'accent' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {planet === 'interstellar' ? t('voyage.interstellarShort') : t(`planets.${planet}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', paddingTop: spacing.large },
  stage: { flex: 1, gap: 10 },
  connector: {
    position: 'absolute',
    top: PLANET_DIAMETER / 2,
    left: '-13%',
    width: '26%',
    height: 1,
    backgroundColor: colors.outline,
  },
  completedConnector: { backgroundColor: colors.accent },
  unreached: { opacity: 0.55 },
  label: { marginHorizontal: -spacing.small, fontSize: 12 },
});
