import { getMoonAge, getMoonPhase } from '@moonline/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddressRefresh, useRegion } from '../../application/region';
import { useCurrentTime } from '../../application/useCurrentTime';
import { joinLabels } from '../../components/accessibility';
import { ActionChip } from '../../components/ActionChip';
import { AppText } from '../../components/AppText';
import { MoonGlyph } from '../../components/artwork/MoonGlyph';
import { translateRegion } from '../../i18n/translateRegion';
import { spacing } from '../../theme/metrics';
import { RegionSheet } from './RegionSheet';

/** The moon phase and the region that the log will carry. */
export function DraftMetadata(): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const region = translateRegion(t, useRegion());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAddressRefresh(useIsFocused());
  return (
    <>
      <View style={styles.row}>
        <MoonGlyph age={getMoonAge(currentTime)} size={18} />
        <AppText variant="label" style={styles.phase}>
          {t(`phases.${getMoonPhase(currentTime)}`)}
        </AppText>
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
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6, paddingBottom: spacing.tiny },
  phase: { flexShrink: 0, maxWidth: '42%', marginRight: spacing.tiny },
});
