import { countCharacters, parseText, TEXT_LIMITS } from '@moonline/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Log } from '../../api/generatedApi';
import { useCommentDraft } from '../../application/comments';
import { CharacterCounter } from '../../components/CharacterCounter';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useAction } from '../../components/useAction';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

const COUNTER_VISIBLE_LENGTH = 100;

type Props = Readonly<{ log: Log; onPosted: () => void }>;

export function CommentComposer({ log, onPosted }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { text, setText, postComment } = useCommentDraft(log);
  const isValid = parseText(text, TEXT_LIMITS.comment).isValid;
  const posting = useAction(async () => {
    await postComment();
    AccessibilityInfo.announceForAccessibility(t('comments.posted'));
    onPosted();
  });

  function handleChangeText(typedText: string): void {
    setText(typedText);
    posting.clearError();
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.small }]}>
      {posting.errorMessage && <ErrorMessage message={posting.errorMessage} />}
      {countCharacters(text) > COUNTER_VISIBLE_LENGTH && (
        <CharacterCounter text={text} limit={TEXT_LIMITS.comment} />
      )}
      <View style={styles.row}>
        <TextField
          label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="send"
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={() => isValid && posting.run()}
          style={styles.field}
        />
        <IconButton
          icon="arrow-up-circle"
          size={34}
          color={isValid ? 'accent' : 'textSecondary'}
          label={t('comments.send')}
          isDisabled={!isValid}
          isBusy={posting.isBusy}
          onPress={posting.run}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.small,
    paddingLeft: spacing.large,
    paddingRight: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.tabBar,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  field: { flex: 1, maxHeight: 120, paddingVertical: spacing.medium, borderRadius: 24 },
});
