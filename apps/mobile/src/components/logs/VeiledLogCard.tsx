import { getPhaseCenterAge } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VeiledLog } from '../../api/generatedApi';
import { translateRegion } from '../../i18n/translateRegion';
import { colors } from '../../theme/colors';
import { joinLabels } from '../accessibility';
import { AppText } from '../AppText';
import { Veil } from '../artwork/Veil';
import { PressableSurface } from '../PressableSurface';
import { Surface } from '../Surface';
import { LogCardFooter } from './LogCardFooter';

type Props = Readonly<{ log: VeiledLog; onPress?: () => void }>;

export function VeiledLogCard({ log, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const region = translateRegion(t, log.region);
  const label = joinLabels(t('log.unobserved'), t(`phases.${log.moonPhase}`), region);
  const content = (
    <>
      <Veil logId={log.id} />
      <LogCardFooter moonAge={getPhaseCenterAge(log.moonPhase)} caption={region}>
        <AppText variant="caption" color="accent">
          {t('log.unobserved')}
        </AppText>
      </LogCardFooter>
    </>
  );
  return onPress ? (
    <PressableSurface accessibilityLabel={label} onPress={onPress} style={styles.card}>
      {content}
    </PressableSurface>
  ) : (
    <Surface accessible aria-label={label} style={styles.card}>
      {content}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.veiledSurface, borderColor: colors.selectedSurface },
});
