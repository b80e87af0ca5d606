import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SignInHeader } from '../../components/auth/SignInHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import { TextField } from '../../components/common/TextField';
import { ScreenHeading } from '../../components/onboarding/ScreenHeading';
import { CODE_DIGIT_COUNT } from '../../helpers/signInCode';
import { useCodeRequest } from '../../hooks/useSignIn';
import type { OnboardingScreenProps } from '../../navigation/onboardingRoutes';
import {
  getErrorMessage,
  getFieldErrors,
  hasErrorCode,
} from '../../services/apiError';

const TITLES = { saveResult: 'Save your result', signIn: 'Welcome back' };

/** Catches a typing error without a request. The server has the full rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

function findEmailError(email: string): string | undefined {
  return EMAIL_PATTERN.test(email.trim())
    ? undefined
    : 'Enter an email address like name@example.com.';
}

function getRequestErrorMessage(error: Error): string {
  return getFieldErrors(error).email ?? getErrorMessage(error);
}

export function EmailScreen({
  navigation,
  route,
}: OnboardingScreenProps<'Email'>): ReactElement {
  const codeRequest = useCodeRequest();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '' },
  });
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'email',
    rules: { validate: findEmailError },
  });
  const email = value.trim();

  function openCodeScreen(resendAtMs: number): void {
    navigation.navigate('Code', { email, resendAtMs });
  }

  const submitEmail = handleSubmit(() => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email, {
        onSuccess: openCodeScreen,
        onError: error =>
          setError('email', { message: getRequestErrorMessage(error) }),
      });
    }
  });

  return (
    <Screen
      header={<SignInHeader />}
      footer={
        <Button
          label="Send code"
          isBusy={codeRequest.isPending}
          onPress={() => void submitEmail()}
        />
      }
    >
      <ScreenHeading title={TITLES[route.params.purpose]}>
        We will email you a {CODE_DIGIT_COUNT}-digit code. There is no password
        to remember.
      </ScreenHeading>
      <TextField
        label="Email"
        icon="mail-outline"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        value={value}
        errorMessage={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={() => void submitEmail()}
      />
      {hasErrorCode(codeRequest.error, 'code_limit_reached') && (
        <TextButton
          label="I already have a code"
          onPress={() => openCodeScreen(0)}
        />
      )}
      {route.params.purpose === 'saveResult' && (
        <Banner
          tone="primary"
          icon="lock-closed-outline"
          title="Saving is free"
          message="Your answers are stored encrypted. You can export or delete them at any time."
        />
      )}
    </Screen>
  );
}
