import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type ColorName } from '../theme/colors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = Readonly<{ name: IconName; color?: ColorName; size?: number }>;

export function Icon({ name, color = 'textSecondary', size = 20 }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
