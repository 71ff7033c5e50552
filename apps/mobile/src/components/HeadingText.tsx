import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { AppText } from './AppText';

type Props = Readonly<{
  title: string;
  message?: string;
  variant?: 'display' | 'displaySmall';
  titleStyle?: TextStyle;
}>;

/** A centered heading with an optional explanation below it. */
export function HeadingText({
  title,
  message,
  variant = 'displaySmall',
  titleStyle,
}: Props): ReactElement {
  return (
    <>
      <AppText role="heading" variant={variant} isCentered style={titleStyle}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </>
  );
}
