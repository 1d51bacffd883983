import * as z from 'zod';
import { FormTextField } from '../../forms/FormTextField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAccount } from '../../store/actions/account';
import { useAppStore } from '../../store/StoreContext';
import { Banner, Button, Card, KeyboardScreen, ScreenHeader, showToast, Text } from '../../ui';
import { currentPasswordField } from './credentialsSchema';
import { useAccountRequest } from './useAccountRequest';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { isBusy, errorCode, runRequest } = useAccountRequest();
  const { form, submitForm } = useSchemaForm(() => z.object({ password: currentPasswordField }), {
    password: '',
  });

  function handleDelete({ password }: { password: string }) {
    return runRequest(async (service) => {
      await deleteAccount(store, service, password);
      showToast({ message: t('account.deleted') });
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <KeyboardScreen
      header={<ScreenHeader title={t('account.delete')} />}
      footer={
        <Button
          kind="destructive"
          label={t('account.deleteConfirm')}
          isBusy={isBusy}
          onPress={() => submitForm(handleDelete)}
        />
      }
    >
      <Card>
        <Text>{t('account.deleteMessage')}</Text>
        <Text tone="muted">{t('plus.subscriptionContinues')}</Text>
      </Card>
      {errorCode && <Banner tone="error" title={t(`account.error.${errorCode}`)} />}
      <FormTextField
        control={form.control}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
        autoCapitalize="none"
        secureTextEntry
      />
    </KeyboardScreen>
  );
}
