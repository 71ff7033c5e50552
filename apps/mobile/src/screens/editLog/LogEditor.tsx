import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cloneDraft, isDraftValid, type Draft } from '../../application/draft';
import { AppText } from '../../components/AppText';
import { ErrorMessage } from '../../components/ErrorMessage';
import { LogTextField } from '../../components/LogTextField';
import { Screen } from '../../components/Screen';
import { Confirmation } from '../../components/sheets/Confirmation';
import { Sheet } from '../../components/sheets/Sheet';
import { TitleBar } from '../../components/TitleBar';
import { TitleBarButton } from '../../components/TitleBarButton';
import { useAction } from '../../components/useAction';
import { spacing } from '../../theme/metrics';
import { goBackIfFocused } from '../goBackIfFocused';
import { CrisisSupportCard } from '../write/CrisisSupportCard';
import { DraftCounter } from '../write/DraftCounter';
import { DraftPhoto } from '../write/DraftPhoto';

type Props = Readonly<{
  initialDraft: Draft;
  hint: string;
  onSave: (draft: Draft) => Promise<void>;
}>;

export function LogEditor({ initialDraft, hint, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const form = useForm<Draft>({ defaultValues: initialDraft });
  const isValid = useWatch({ control: form.control, compute: isDraftValid });
  const { isDirty } = form.formState;
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) =>
    isSavedRef.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  const saving = useAction(async () => {
    await onSave(cloneDraft(form.getValues()));
    isSavedRef.current = true;
    goBackIfFocused(navigation);
  });

  return (
    <Screen>
      <TitleBar title={t('edit.title')} onBack={navigation.goBack}>
        <TitleBarButton
          label={t('edit.save')}
          isDisabled={!isValid || !isDirty}
          isBusy={saving.isBusy}
          onPress={saving.run}
        />
      </TitleBar>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <FormProvider {...form}>
          <View style={[styles.form, { paddingBottom: insets.bottom + spacing.large }]}>
            {saving.errorMessage && <ErrorMessage message={saving.errorMessage} />}
            <Controller
              control={form.control}
              name="text"
              render={({ field }) => (
                <LogTextField autoFocus value={field.value} onChangeText={field.onChange} />
              )}
            />
            <CrisisSupportCard />
            <DraftPhoto isPosting={false} />
            <View style={styles.footer}>
              <AppText variant="caption" color="textSecondary" style={styles.fill}>
                {hint}
              </AppText>
              <DraftCounter />
            </View>
          </View>
        </FormProvider>
      </KeyboardAvoidingView>
      {blockedAction && (
        <Sheet onClosed={() => setBlockedAction(null)}>
          <Confirmation
            isDestructive
            title={t('edit.discardTitle')}
            confirmLabel={t('edit.discard')}
            dismissLabel={t('edit.keepEditing')}
            onConfirm={() => Promise.resolve(blockedAction)}
            onConfirmed={(action) => navigation.dispatch(action)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { flex: 1, gap: spacing.medium, padding: spacing.large },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
});
