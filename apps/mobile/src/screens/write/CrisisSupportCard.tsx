import { getCrisisLine, isSelfHarmSuggested } from '@moonline/domain';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openLink } from '../../application/device';
import type { Draft } from '../../application/draft';
import { useRuntime } from '../../application/runtimeContext';
import { joinLabels, useAnnouncement } from '../../components/accessibility';
import { ActionChip } from '../../components/ActionChip';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Surface } from '../../components/Surface';
import { useToastAction } from '../../components/useAction';
import { spacing } from '../../theme/metrics';

/** Offers a crisis line when the text suggests self-harm. The match runs here and sends nothing. */
export function CrisisSupportCard(): ReactElement | null {
  const { control } = useFormContext<Draft>();
  const isSuggested = useWatch({ control, name: 'text', compute: isSelfHarmSuggested });
  const [isDismissed, setIsDismissed] = useState(false);
  return isSuggested && !isDismissed ? (
    <CrisisLineCard onDismiss={() => setIsDismissed(true)} />
  ) : null;
}

function CrisisLineCard({ onDismiss }: Readonly<{ onDismiss: () => void }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { name, contact, url } = getCrisisLine(runtime.services.locale.countryCode);
  const linkOpening = useToastAction(() => openLink(runtime, url));
  const icon = url.startsWith('tel:') ? 'phone-outline' : 'open-in-new';
  useAnnouncement(t('support.message'));
  return (
    <Surface style={styles.card}>
      <View style={styles.body}>
        <AppText>{t('support.message')}</AppText>
        <View style={styles.contact}>
          <ActionChip
            icon={icon}
            isActive
            label={contact}
            accessibilityLabel={joinLabels(name, contact)}
            onPress={linkOpening.run}
          />
          <AppText aria-hidden variant="caption" color="textSecondary">
            {name}
          </AppText>
        </View>
      </View>
      <IconButton icon="close" size={20} label={t('support.dismiss')} onPress={onDismiss} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  body: { flex: 1, gap: spacing.tiny, paddingLeft: spacing.large, paddingVertical: spacing.medium },
  contact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
});
