import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Metric } from '../constants/metrics';
import type { IsoDate } from '../helpers/dates';

export type TabParamList = {
  Today: undefined;
  Plan: undefined;
  Coach: undefined;
  Track: { metric: Metric } | undefined;
  Settings: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: undefined;
  CheckIn: { date: IsoDate };
  Supplements: undefined;
  SupplementForm: { entryId: string } | undefined;
  WeeklyHistory: undefined;
  WeeklyReview: undefined;
  ExcludedItems: undefined;
  PlanHistory: undefined;
  PlanVersion: { planId: string };
  FoodChecker: { query: string } | undefined;
  CoachMemory: undefined;
  SavedResult: undefined;
  RedoIntake: undefined;
  Reminders: undefined;
  About: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParamList> =
  NativeStackScreenProps<MainStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    MainScreenProps<'Tabs'>
  >;
