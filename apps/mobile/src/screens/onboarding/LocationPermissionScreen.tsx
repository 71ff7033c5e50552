import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { requestLocationPermission } from '../../application/region';
import { useRuntime } from '../../application/runtimeContext';
import { completeOnboardingStep } from '../../application/signIn';
import { PlanetIllustration } from '../../components/artwork/PlanetIllustration';
import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { HeadingText } from '../../components/HeadingText';
import { useToastAction } from '../../components/useAction';
import { spacing } from '../../theme/metrics';

export function LocationPermissionScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { height } = useWindowDimensions();
  const permissionRequest = useToastAction(async () => {
    await requestLocationPermission(runtime);
    await completeOnboardingStep(runtime);
  });
  // The system prompt is where the traveler declines: Apple asks for one button before it.
  const actions = (
    <Button
      label={t('common.continue')}
      isBusy={permissionRequest.isBusy}
      onPress={permissionRequest.run}
    />
  );
  return (
    <CenteredLayout actions={actions}>
      <View style={styles.illustration}>
        <PlanetIllustration planet="earth" diameter={Math.round(height * 0.18)} />
      </View>
      <HeadingText
        variant="display"
        title={t('onboarding.locationTitle')}
        message={t('onboarding.locationMessage')}
      />
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: spacing.extraLarge },
});
