import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { requestLocationPermission } from '../../application/region';
import { useRuntime } from '../../application/runtimeContext';
import { completeOnboardingStep } from '../../application/signIn';
import { AppText } from '../../components/AppText';
import { PlanetIllustration } from '../../components/artwork/PlanetIllustration';
import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { useToastAction } from '../../components/useAction';
import { spacing } from '../../theme/metrics';

export function LocationPermissionScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { height } = useWindowDimensions();
  const skipping = useToastAction(() => completeOnboardingStep(runtime));
  const permissionRequest = useToastAction(async () => {
    await requestLocationPermission(runtime);
    await completeOnboardingStep(runtime);
  });
  const actions = (
    <>
      <Button
        label={t('common.continue')}
        isBusy={permissionRequest.isBusy}
        onPress={permissionRequest.run}
      />
      <Button variant="plain" label={t('common.notNow')} onPress={skipping.run} />
    </>
  );
  return (
    <CenteredLayout actions={actions}>
      <View style={styles.illustration}>
        <PlanetIllustration planet="earth" diameter={Math.round(height * 0.18)} />
      </View>
      <AppText role="heading" variant="display" isCentered>
        {t('onboarding.locationTitle')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t('onboarding.locationMessage')}
      </AppText>
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: spacing.extraLarge },
});
