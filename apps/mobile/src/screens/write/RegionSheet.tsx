import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  requestLocationPermission,
  setRegionGranularity,
  useLocationPermission,
  useRegion,
  useRegionChoices,
} from '../../application/region';
import { useRuntime } from '../../application/runtimeContext';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { RadioGroup } from '../../components/RadioGroup';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetContent } from '../../components/sheets/SheetContent';
import { SheetDismissButton } from '../../components/sheets/SheetDismissButton';
import { SheetHeading } from '../../components/sheets/SheetHeading';
import { useAction } from '../../components/useAction';
import { translateRegion } from '../../i18n/translateRegion';

export function RegionSheet({ onClosed }: Readonly<{ onClosed: () => void }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const currentRegion = useRegion();
  const choices = useRegionChoices();
  const permission = useLocationPermission();
  const isDenied = permission === 'denied';
  const enabling = useAction(() =>
    isDenied ? runtime.services.linkOpener.openAppSettings() : requestLocationPermission(runtime),
  );

  function getMessage(): string {
    if (permission !== 'granted') {
      return t('region.locationOff');
    }
    return choices.length > 1 ? t('region.message') : t('region.notFound');
  }

  return (
    <Sheet onClosed={onClosed}>
      <SheetContent
        footer={
          <>
            {permission !== 'granted' && (
              <Button
                variant="secondary"
                icon="map-marker-outline"
                label={isDenied ? t('common.openSettings') : t('region.turnOnLocation')}
                isBusy={enabling.isBusy}
                onPress={enabling.run}
              />
            )}
            <SheetDismissButton label={t('common.done')} />
          </>
        }
      >
        <SheetHeading title={t('region.title')} message={getMessage()} />
        {choices.length > 1 && (
          <RadioGroup
            label={t('region.title')}
            options={choices.map(({ granularity, region }) => ({
              value: granularity,
              label: translateRegion(t, region),
            }))}
            value={choices.find(({ region }) => region === currentRegion)?.granularity ?? null}
            onChange={(granularity) => setRegionGranularity(runtime, granularity)}
          />
        )}
        {enabling.errorMessage && <ErrorMessage message={enabling.errorMessage} />}
      </SheetContent>
    </Sheet>
  );
}
