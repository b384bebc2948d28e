import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {SaveFailureNotice} from '../../components/Notice';
import type {Profile} from '../../domain/model/profile';
import {useSaveProfile, useUpdateSettings} from '../../hooks/account';
import {useCurrentYear} from '../../hooks/useToday';
import {useAccountSelector} from '../../store/hooks';
import {PairingFooter} from '../Pairing/PairingFooter';
import {PAIRING_HEADING, PairingPanel} from '../Pairing/PairingPanel';
import {OnboardingPage} from './OnboardingPage';
import {PageArrows} from './PageArrows';
import {PROFILE_PAGES} from './profilePages';

const Stack = createNativeStackNavigator<{
  ProfilePage: {pageIndex: number};
  PairingPage: undefined;
}>();

const PAGE_COUNT = PROFILE_PAGES.length + 1;

function createInitialProfile(currentYear: number): Profile {
  return {units: 'km', heightCm: 172, weightKg: 70, birthYear: currentYear - 35, maxHr: null};
}

/** Each page is a route, so that the system's back button and swipe return to the previous one. */
export function OnboardingScreen(): ReactElement {
  const savedProfile = useAccountSelector(state => state.user);
  const currentYear = useCurrentYear();
  const [profile, setProfile] = useState<Profile>(
    savedProfile ?? createInitialProfile(currentYear),
  );
  const saveProfile = useSaveProfile();

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="ProfilePage" initialParams={{pageIndex: 0}}>
        {({navigation, route}) => {
          const {pageIndex} = route.params;
          const {Fields, ...heading} = PROFILE_PAGES[pageIndex];
          function showNextPage(): void {
            if (pageIndex + 1 < PROFILE_PAGES.length) {
              navigation.push('ProfilePage', {pageIndex: pageIndex + 1});
            } else {
              saveProfile.mutate(profile, {onSuccess: () => navigation.navigate('PairingPage')});
            }
          }
          const arrows = (
            <PageArrows onBack={pageIndex > 0 ? navigation.goBack : null} onNext={showNextPage} />
          );
          return (
            <OnboardingPage
              pageIndex={pageIndex}
              pageCount={PAGE_COUNT}
              {...heading}
              footer={arrows}>
              {saveProfile.isError && <SaveFailureNotice />}
              <Fields profile={profile} onChange={setProfile} />
            </OnboardingPage>
          );
        }}
      </Stack.Screen>
      <Stack.Screen name="PairingPage" component={PairingPage} />
    </Stack.Navigator>
  );
}

function PairingPage(): ReactElement {
  const updateSettings = useUpdateSettings();
  const footer = (
    <PairingFooter onDone={() => updateSettings.mutate({hasFinishedOnboarding: true})} />
  );
  return (
    <OnboardingPage
      pageIndex={PAGE_COUNT - 1}
      pageCount={PAGE_COUNT}
      {...PAIRING_HEADING}
      footer={footer}>
      <PairingPanel />
    </OnboardingPage>
  );
}
