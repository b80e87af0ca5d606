import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingStackParamList = {
  Welcome: undefined;
  Disclaimer: undefined;
  Intake: undefined;
  Email: { purpose: 'saveResult' | 'signIn' };
  Code: { email: string; resendAtMs: number };
  Account: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingStackParamList> =
  NativeStackScreenProps<OnboardingStackParamList, Name>;
