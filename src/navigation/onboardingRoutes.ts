import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingStackParamList = {
  Welcome: undefined;
  Disclaimer: undefined;
  SignIn: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingStackParamList> =
  NativeStackScreenProps<OnboardingStackParamList, Name>;
