import { getMoonAge, getMoonPhase } from '@moonline/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAddressRefresh, useRegion } from '../../application/region';
import { useCurrentTime } from '../../application/useCurrentTime';
import { joinLabels } from '../../components/accessibility';
import { ActionChip } from '../../components/ActionChip';
import { AppText } from '../../components/AppText';
import { MoonGlyph } from '../../components/artwork/MoonGlyph';
import { translateRegion } from '../../i18n/translateRegion';
import { spacing } from '../../theme/metrics';
import { RegionSheet } from './RegionSheet';

/** The glyph and the longest word of a phase name, at a font scale of 1. */
const MIN_PHASE_WIDTH = 84;

/** The moon phase and the region that the log will carry. */
export function DraftMetadata(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const currentTime = useCurrentTime();
  const region = translateRegion(t, useRegion());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAddressRefresh(useIsFocused());
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.phase, { flexBasis: MIN_PHASE_WIDTH * fontScale }]}>
          <MoonGlyph age={getMoonAge(currentTime)} size={18} />
          <AppText variant="label" style={styles.phaseName}>
            {t(`phases.${getMoonPhase(currentTime)}`)}
          </AppText>
        </View>
        <ActionChip
          icon="map-marker-outline"
          trailingIcon="chevron-down"
          label={region}
          accessibilityLabel={joinLabels(t('region.title'), region)}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <RegionSheet onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The region is never truncated: the phase name wraps first, and then the chip takes its own row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingBottom: spacing.tiny,
  },
  phase: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.tiny,
  },
  phaseName: { flexShrink: 1 },
});
