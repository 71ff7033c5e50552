import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = Readonly<{
  title?: string;
  onBack?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}>;

export function TitleBar({ title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          color="textPrimary"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={[styles.title, !onBack && styles.leadingTitle]}>
        {title !== undefined && (
          <AppText role="heading" variant={onBack ? 'header' : 'title'}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const BAR_PADDING = 6;

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: BAR_PADDING,
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: spacing.large - BAR_PADDING },
});
