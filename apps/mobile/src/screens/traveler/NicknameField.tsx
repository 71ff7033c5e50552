import { countCharacters, TEXT_LIMITS } from '@moonline/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveNickname, useNickname } from '../../application/account';
import { useRuntime } from '../../application/runtimeContext';
import { AppText } from '../../components/AppText';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

export function NicknameField(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const savedNickname = useNickname();
  const [typedNickname, setTypedNickname] = useState<string | null>(null);
  const nickname = typedNickname ?? savedNickname;
  const isChanged = nickname !== savedNickname;
  const isTooLong = countCharacters(nickname) > TEXT_LIMITS.nickname;

  const saving = useAction(async () => {
    if (isChanged && !isTooLong) {
      await saveNickname(runtime, nickname);
      setTypedNickname((latest) => (latest === nickname ? null : latest));
      showToast(t('traveler.nicknameSaved'));
    }
  });
  const errorMessage = isTooLong
    ? t('traveler.nicknameTooLong', { limit: TEXT_LIMITS.nickname })
    : saving.errorMessage;

  return (
    <>
      <View style={[styles.box, errorMessage !== null && styles.invalid]}>
        <TextField
          isBorderless
          label={t('traveler.nickname')}
          placeholder={t('traveler.nickname')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={nickname}
          onChangeText={setTypedNickname}
          onBlur={() => saving.run()}
          style={styles.field}
        />
        {isChanged ? (
          <IconButton
            icon="check"
            color="accent"
            label={t('traveler.saveNickname')}
            isDisabled={isTooLong}
            isBusy={saving.isBusy}
            onPress={saving.run}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('traveler.nicknameHint')}
          </AppText>
        )}
      </View>
      {errorMessage && <ErrorMessage message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.inputSurface,
  },
  invalid: { borderColor: colors.danger },
  field: { flex: 1, minWidth: '48%' },
  hint: { flexShrink: 1, paddingRight: 14, textAlign: 'right' },
});
