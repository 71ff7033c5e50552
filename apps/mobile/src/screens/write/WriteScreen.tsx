import { normalizeText } from '@moonline/domain';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useHasStorageError } from '../../application/device';
import { EMPTY_DRAFT, useDraftForm, type Draft } from '../../application/draft';
import { requestNotificationPermissionOnce } from '../../application/notifications';
import { postDraft, type PostResult } from '../../application/posting';
import { useRuntime } from '../../application/runtimeContext';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SubmitAnimation } from '../../components/logs/SubmitAnimation';
import { VisibilitySelector } from '../../components/logs/VisibilitySelector';
import { LogTextField } from '../../components/LogTextField';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { CrisisSupportCard } from './CrisisSupportCard';
import { DraftAttachments } from './DraftAttachments';
import { DraftMetadata } from './DraftMetadata';
import { PostButton } from './PostButton';
import { PostError } from './PostError';
import { usePhotoAttachment } from './usePhotoAttachment';

type Submission = Readonly<{ draft: Draft; result: PostResult }>;

export function WriteScreen({ navigation }: TabScreenProps<'Write'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useDraftForm();
  const hasStorageError = useHasStorageError();
  const photoAttachment = usePhotoAttachment((photo) => form.setValue('photo', photo));
  const [submission, setSubmission] = useState<Submission | null>(null);

  const posting = useAction(async (changes: Partial<Draft> = {}) => {
    Keyboard.dismiss();
    photoAttachment.clearError();
    const draft = { ...form.getValues(), ...changes };
    const result = await postDraft(runtime, draft);
    form.reset(EMPTY_DRAFT);
    setSubmission({ draft, result });
  });

  function finishSubmission({ draft, result }: Submission): void {
    setSubmission(null);
    if (navigation.isFocused()) {
      navigation.navigate('Records', { resetKey: Date.now() });
    }
    if (result === 'queued') {
      showToast(t('write.queued'));
    } else {
      AccessibilityInfo.announceForAccessibility(t('write.posted'));
    }
    if (draft.visibility !== 'private') {
      requestNotificationPermissionOnce(runtime);
    }
  }

  if (submission) {
    return (
      <SubmitAnimation
        text={normalizeText(submission.draft.text)}
        onFinished={() => finishSubmission(submission)}
      />
    );
  }
  return (
    <Screen hasBottomBar>
      <FormProvider {...form}>
        <TitleBar title={t('write.title')}>
          <PostButton
            isBusy={posting.isBusy}
            isDisabled={photoAttachment.isBusy}
            onPress={posting.run}
          />
        </TitleBar>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.form, posting.isBusy && styles.inert]}>
              <DraftMetadata />
              {posting.errorCode && (
                <PostError
                  errorCode={posting.errorCode}
                  onPost={posting.run}
                  onDraftChanged={posting.clearError}
                />
              )}
              {hasStorageError && !posting.errorCode && (
                <ErrorMessage message={t('errors.storage_failed')} />
              )}
              <Controller
                control={form.control}
                name="text"
                render={({ field }) => (
                  <LogTextField
                    value={field.value}
                    onChangeText={field.onChange}
                    editable={!posting.isBusy}
                  />
                )}
              />
              <CrisisSupportCard />
              <DraftAttachments photoAttachment={photoAttachment} isPosting={posting.isBusy} />
              <Controller
                control={form.control}
                name="visibility"
                render={({ field }) => (
                  <VisibilitySelector value={field.value} onChange={field.onChange} />
                )}
              />
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
  inert: { pointerEvents: 'none' },
});
