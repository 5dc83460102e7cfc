import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { FormTextField } from '../../components/Field.js';
import { Header } from '../../components/Header.js';
import { Page } from '../../components/Page.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { emailFormSchema } from '../../domain/signIn.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAccountStore } from '../../hooks/useStores.js';
import { GUTTER } from '../../theme/metrics.js';
import { CodeStep } from './CodeStep.js';
import { MergeStep } from './MergeStep.js';

/** Email, then code, then the merge choice if this device has records. Returns to Settings. */
export function SignInScreen({ navigation }) {
  const { account, pendingMerge, cancelSignIn } = useAccountStore();
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });
  const isSignedIn = account !== null;

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  // Leaving abandons a sign-in that has not finished.
  useEffect(() => navigation.addListener('beforeRemove', cancelSignIn), [navigation, cancelSignIn]);

  function renderStep() {
    if (isSignedIn) return null;
    if (pendingMerge) return <MergeStep {...pendingMerge} />;
    if (isCodeSent)
      return (
        <CodeStep email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
      );
    return (
      <EmailStep
        initialEmail={email}
        onCodeSent={(address) => setRequest({ email: address, isCodeSent: true })}
      />
    );
  }

  return (
    <Screen hasBottomInset>
      <Header title="Sign in" onBack={navigation.goBack} />
      <Page isNarrow style={styles.form}>
        {renderStep()}
      </Page>
    </Screen>
  );
}

function EmailStep({ initialEmail, onCodeSent }) {
  const requestCode = useAccountStore((state) => state.requestCode);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const request = useAsyncAction(async ({ email }) => {
    await requestCode(email);
    onCodeSent(email);
  });
  const submitForm = handleSubmit(request.runAction);
  return (
    <>
      <Text color="secondaryText">
        We email you a six-digit code. There is no password, and a new address gets an account.
      </Text>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={request.errorMessage} />
      <Button label="Send code" variant="filled" isBusy={request.isBusy} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: GUTTER, paddingTop: 8, gap: GUTTER },
});
