import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useAccount} from '../contexts/account';
import {useServerSync} from '../hooks/useServerSync';
import {BackupScreen} from '../screens/Backup/BackupScreen';
import {CueSettingsScreen} from '../screens/CueSettings/CueSettingsScreen';
import {DevicesScreen} from '../screens/Devices/DevicesScreen';
import {LiveRunScreen} from '../screens/LiveRun/LiveRunScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {PairingScreen} from '../screens/Pairing/PairingScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {RunSummaryScreen} from '../screens/RunSummary/RunSummaryScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {VerifyCodeScreen} from '../screens/VerifyCode/VerifyCodeScreen';
import {useAccountSelector} from '../store/hooks';
import {useTheme} from '../theme';
import type {RootParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

const LIVE_RUN_STATE: InitialState = {index: 1, routes: [{name: 'Tabs'}, {name: 'LiveRun'}]};

function RootStack({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}): ReactElement {
  const {isDark, colors} = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.backgroundStart}}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedOutNavigator(): ReactElement {
  return (
    <RootStack>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </RootStack>
  );
}

/** Opens on Live run when a run is in progress or was recovered. */
export function SignedInNavigator(): ReactElement {
  const {store} = useAccount();
  const [hasLiveRun] = useState(() => store.getState().liveRun !== null);
  const isOnboarded = useAccountSelector(
    state => state.user !== null && (state.settings.hasFinishedOnboarding || hasLiveRun),
  );
  useServerSync();

  if (!isOnboarded) {
    return (
      <RootStack>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </RootStack>
    );
  }
  return (
    <RootStack initialState={hasLiveRun ? LIVE_RUN_STATE : undefined}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="LiveRun"
        component={LiveRunScreen}
        options={{gestureEnabled: false, animation: 'fade'}}
      />
      <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="CueSettings" component={CueSettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </RootStack>
  );
}
