import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeInput } from '../../components/auth/CodeInput';
import { SignInHeader } from '../../components/auth/SignInHeader';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import { ScreenHeading } from '../../components/onboarding/ScreenHeading';
import { SPACE } from '../../constants/layout';
import { useToast } from '../../context/ToastContext';
import { CODE_DIGIT_COUNT } from '../../helpers/signInCode';
import { useCountdown } from '../../hooks/useCountdown';
import { useCodeRequest, useCodeVerification } from '../../hooks/useSignIn';
import type { OnboardingScreenProps } from '../../navigation/onboardingRoutes';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';

export function CodeScreen({
  navigation,
  route,
}: OnboardingScreenProps<'Code'>): ReactElement {
  const { email, resendAtMs } = route.params;
  const showToast = useToast();
  const verification = useCodeVerification(email);
  const codeRequest = useCodeRequest();
  const secondsUntilResend = useCountdown(resendAtMs);
  const [code, setCode] = useState('');

  const error = codeRequest.error ?? verification.error;
  const requiresNewCode =
    hasErrorCode(verification.error, 'code_expired') ||
    hasErrorCode(verification.error, 'code_locked');

  function verifyCode(enteredCode: string): void {
    codeRequest.reset();
    verification.mutate(enteredCode, {
      onError: verificationError => {
        // After any other failure the digits stay, so that Continue can retry them.
        if (hasErrorCode(verificationError, 'code_invalid')) {
          setCode('');
        }
      },
    });
  }

  function handleCodeChange(enteredCode: string): void {
    if (verification.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    verification.reset();
    if (enteredCode.length === CODE_DIGIT_COUNT) {
      verifyCode(enteredCode);
    }
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: nextResendAtMs => {
        navigation.setParams({ resendAtMs: nextResendAtMs });
        verification.reset();
        setCode('');
        showToast('A new code is on its way');
      },
    });
  }

  const resendButtonProps = {
    label:
      secondsUntilResend > 0
        ? `Send a new code in ${secondsUntilResend}s`
        : 'Send a new code',
    isDisabled: secondsUntilResend > 0,
    isBusy: codeRequest.isPending,
    onPress: resendCode,
  };

  return (
    <Screen
      header={<SignInHeader />}
      footer={
        requiresNewCode ? (
          <Button {...resendButtonProps} />
        ) : (
          <Button
            label="Continue"
            isDisabled={code.length < CODE_DIGIT_COUNT}
            isBusy={verification.isPending}
            onPress={() => verifyCode(code)}
          />
        )
      }
    >
      <ScreenHeading title="Check your email">
        Enter the code we sent to{'\n'}
        <AppText variant="bodyStrong">{email}</AppText>
      </ScreenHeading>
      <CodeInput
        code={code}
        isInvalid={requiresNewCode || hasErrorCode(error, 'code_invalid')}
        onChange={handleCodeChange}
      />
      <InlineError message={error && getErrorMessage(error)} />
      {!requiresNewCode && (
        <View style={styles.resend}>
          <AppText variant="small" color="textMuted" align="center">
            Nothing yet? Look in your spam folder.
          </AppText>
          <TextButton {...resendButtonProps} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ resend: { marginTop: SPACE.sm } });
