import { UNKNOWN_REGION } from '@moonline/domain';
import type { TFunction } from 'i18next';

export function translateRegion(t: TFunction, region: string): string {
  return region === UNKNOWN_REGION ? t('region.unknown') : region;
}
