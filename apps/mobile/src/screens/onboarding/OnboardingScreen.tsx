import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { useRuntime } from '../../application/runtimeContext';
import { useWasSessionRevoked } from '../../application/session';
import { beginAccount } from '../../application/signIn';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { ErrorMessage } from '../../components/ErrorMessage';
import { MoonHeading } from '../../components/MoonHeading';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../components/useAction';
import { translateSignInError } from '../../i18n/translateError';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

/** The first screen shows a crescent on any date, since a new moon would show nothing. */
const CRESCENT_AGE = 4.6;

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const signUp = useAction(() => beginAccount(runtime));
  const wasSessionRevoked = useWasSessionRevoked();
  const errorCode = signUp.errorCode ?? (wasSessionRevoked ? 'unauthorized' : null);
  const actions = (
    <View>
      {errorCode && (
        <View style={styles.error}>
          <ErrorMessage message={translateSignInError(t, errorCode)} />
        </View>
      )}
      <Button label={t('onboarding.begin')} isBusy={signUp.isBusy} onPress={signUp.run} />
      <Button
        variant="plain"
        label={t('onboarding.recover')}
        isDisabled={signUp.isBusy}
        onPress={() => navigation.navigate('Recover')}
      />
      <Touchable role="link" onPress={() => navigation.navigate('Policies')}>
        <AppText variant="caption" color="textSecondary" isCentered>
          <Trans
            t={t}
            i18nKey="onboarding.rulesNotice"
            components={{ underline: <Text style={styles.link} /> }}
          />
        </AppText>
      </Touchable>
    </View>
  );
  return (
    <CenteredLayout actions={actions}>
      <MoonHeading
        moonAge={CRESCENT_AGE}
        label={t('common.appName')}
        title={t('onboarding.title')}
        message={t('onboarding.message')}
      />
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', paddingBottom: spacing.medium },
  link: { textDecorationLine: 'underline' },
});
