import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openLink } from '../../application/device';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Surface } from '../../components/Surface';
import { TitleBar } from '../../components/TitleBar';
import { useToastAction } from '../../components/useAction';
import type { StackScreenProps } from '../../navigation/routes';

const POLICIES = ['rules', 'privacy'] as const;

export function PoliciesScreen({ navigation }: StackScreenProps<'Policies'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { appVersion, operatorEmail } = runtime.services.config;
  const [policy, setPolicy] = useState<(typeof POLICIES)[number]>('rules');
  const emailOpening = useToastAction(() => openLink(runtime, `mailto:${operatorEmail}`));
  const segments = POLICIES.map((value) => ({ value, label: t(`policies.${value}.title`) }));
  const sections = Object.values(t(`policies.${policy}.sections`, { returnObjects: true }));
  return (
    <Screen>
      <TitleBar title={t('policies.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <SegmentedControl
          label={t('policies.title')}
          segmentRole="tab"
          segments={segments}
          value={policy}
          onChange={setPolicy}
        />
        {sections.map(({ heading, body }) => (
          <Surface key={heading}>
            <AppText role="heading" variant="logText">
              {heading}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </Surface>
        ))}
        <SectionHeading title={t('policies.contact')} />
        <Surface>
          <AppText color="textSecondary">{t('policies.contactMessage')}</AppText>
          <Button
            variant="secondary"
            isCompact
            icon="email-outline"
            label={operatorEmail}
            onPress={emailOpening.run}
          />
        </Surface>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('policies.version', { appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
