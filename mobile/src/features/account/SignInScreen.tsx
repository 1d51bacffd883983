import { useState } from 'react';
import { LegalLinks } from '../../components/LegalLinks';
import { FormTextField } from '../../forms/FormTextField';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import type { AccountService } from '../../services/cloud';
import { setAccount } from '../../store/actions/account';
import { useAppStore } from '../../store/StoreContext';
import {
  Banner,
  Button,
  Card,
  Column,
  KeyboardScreen,
  Logo,
  ScreenHeader,
  showToast,
  Text,
} from '../../ui';
import { createCredentialsSchema, MIN_PASSWORD_LENGTH, type SignInMode } from './credentialsSchema';
import { useAccountRequest } from './useAccountRequest';

const OTHER_MODES = { signIn: ['signUp', 'reset'], signUp: ['signIn'], reset: ['signIn'] } as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t, i18n } = useTranslation();
  const store = useAppStore();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const { isBusy, errorCode, runRequest, clearError } = useAccountRequest();
  const { form, submitForm } = useSchemaForm(() => createCredentialsSchema(mode), {
    email: '',
    password: '',
  });

  function switchMode(newMode: SignInMode) {
    setMode(newMode);
    clearError();
    form.clearErrors();
  }

  async function sendCredentials(service: AccountService, email: string, password: string) {
    if (mode === 'reset') {
      await service.sendPasswordReset(email, i18n.language);
      showToast({
        message: t('account.resetSent'),
        detail: t('account.resetSentDetail', { email }),
      });
      return switchMode('signIn');
    }
    setAccount(store, await service[mode](email, password));
    showToast({ message: t('account.signedIn'), detail: email });
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleSubmit() {
    submitForm(({ email, password }) =>
      runRequest((service) => sendCredentials(service, email, password)),
    );
  }

  return (
    <KeyboardScreen
      header={<ScreenHeader title={t(`account.${mode}.title`)} />}
      footer={<Button label={t(`account.${mode}.submit`)} isBusy={isBusy} onPress={handleSubmit} />}
    >
      <Column align="center" gap="md">
        <Logo size={64} />
        <Text tone="muted" align="center">
          {t(`account.${mode}.message`)}
        </Text>
      </Column>
      <Card>
        {errorCode && <Banner tone="error" title={t(`account.error.${errorCode}`)} />}
        <FormTextField
          control={form.control}
          name="email"
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType={mode === 'reset' ? 'send' : 'next'}
          onSubmitEditing={mode === 'reset' ? handleSubmit : () => form.setFocus('password')}
        />
        {mode !== 'reset' && (
          <FormTextField
            control={form.control}
            name="password"
            label={t('account.password')}
            hint={
              mode === 'signUp'
                ? t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })
                : undefined
            }
            autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            secureTextEntry
            onSubmitEditing={handleSubmit}
          />
        )}
      </Card>
      <Column>
        {OTHER_MODES[mode].map((otherMode) => (
          <Button
            key={otherMode}
            kind="link"
            label={t(`account.${otherMode}.link`)}
            onPress={() => switchMode(otherMode)}
          />
        ))}
        {mode === 'signUp' && <LegalLinks />}
      </Column>
    </KeyboardScreen>
  );
}
