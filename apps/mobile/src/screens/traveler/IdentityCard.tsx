import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../application/runtimeContext';
import { useTravelerCode } from '../../application/session';
import { joinLabels, spellCode } from '../../components/accessibility';
import { IconLabel } from '../../components/IconLabel';
import { Surface } from '../../components/Surface';
import { showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { TravelerCode } from '../../components/TravelerCode';
import { useToastAction } from '../../components/useAction';
import { spacing } from '../../theme/metrics';
import { NicknameField } from './NicknameField';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const code = useTravelerCode();
  const copying = useToastAction(async () => {
    await services.clipboard.copyText(code);
    showToast(t('common.copied'));
  });
  return (
    <Surface>
      <Touchable
        aria-label={joinLabels(t('traveler.copyCode'), spellCode(code))}
        onPress={() => copying.run()}
        style={styles.code}
      >
        <TravelerCode code={code} />
        <IconLabel icon="content-copy" label={t('traveler.copyCode')} />
      </Touchable>
      <NicknameField />
    </Surface>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', paddingBottom: spacing.small },
});
