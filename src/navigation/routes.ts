import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type InsightsView = 'technique' | 'health' | 'load';

export type TabParamList = {
  Home: undefined;
  Run: undefined;
  History: undefined;
  Insights: {view: InsightsView} | undefined;
  Settings: undefined;
};

export type RootParamList = {
  SignIn: undefined;
  VerifyCode: {email: string};
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveRun: undefined;
  RunSummary: {runId: string};
  Pairing: undefined;
  Profile: undefined;
  Devices: undefined;
  CueSettings: undefined;
  Backup: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;

/** The type argument of `useNavigation` in a component that is not a screen. */
export type RootNavigation = RootScreenProps<keyof RootParamList>['navigation'];
