import {type ReactElement, useEffect, useState} from 'react';
import {BackHandler, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {SaveFailureNotice} from '../../components/Notice';
import {Row} from '../../components/Row';
import type {Profile} from '../../domain/model/profile';
import {useSaveProfile, useUpdateSettings} from '../../hooks/account';
import {useCurrentYear} from '../../hooks/useToday';
import {useAccountSelector} from '../../store/hooks';
import {SPACING} from '../../theme';
import {PairingFooter} from '../Pairing/PairingFooter';
import {PAIRING_HEADING, PairingPanel} from '../Pairing/PairingPanel';
import {useSession} from '../../contexts/session';
import {OnboardingPage} from './OnboardingPage';
import {PROFILE_PAGES} from './profilePages';

const PAIRING_PAGE_INDEX = PROFILE_PAGES.length;
const PAGE_COUNT = PROFILE_PAGES.length + 1;
const ARROW_SIZE = 60;

function createInitialProfile(currentYear: number): Profile {
  return {units: 'km', heightCm: 172, weightKg: 70, birthYear: currentYear - 35, maxHr: null};
}

export function OnboardingScreen(): ReactElement {
  const session = useSession();
  const savedProfile = useAccountSelector(state => state.user);
  const currentYear = useCurrentYear();
  const [profile, setProfile] = useState<Profile>(
    savedProfile ?? createInitialProfile(currentYear),
  );
  const [pageIndex, setPageIndex] = useState(savedProfile ? PAIRING_PAGE_INDEX : 0);
  const saveProfile = useSaveProfile();
  const updateSettings = useUpdateSettings();

  useEffect(() => {
    if (pageIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPageIndex(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [pageIndex]);

  function showNextPage(): void {
    if (pageIndex + 1 < PAIRING_PAGE_INDEX) {
      setPageIndex(pageIndex + 1);
    } else {
      saveProfile.mutate(profile, {onSuccess: () => setPageIndex(PAIRING_PAGE_INDEX)});
    }
  }

  if (pageIndex === PAIRING_PAGE_INDEX) {
    const footer = (
      <PairingFooter onDone={() => updateSettings.mutate({hasFinishedOnboarding: true})} />
    );
    return (
      <OnboardingPage
        key={pageIndex}
        pageIndex={pageIndex}
        pageCount={PAGE_COUNT}
        {...PAIRING_HEADING}
        footer={footer}>
        {updateSettings.isError && <SaveFailureNotice />}
        <PairingPanel />
      </OnboardingPage>
    );
  }

  const {Fields, ...heading} = PROFILE_PAGES[pageIndex];
  const arrows = (
    <Row justify="space-between" style={styles.arrows}>
      {pageIndex > 0 ? (
        <IconButton
          icon="arrow-left"
          label="Back"
          color="primary"
          background="surface"
          size={ARROW_SIZE}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      ) : (
        <View style={styles.signOut}>
          <Button label="Sign out" variant="link" onPress={() => session.signOut()} />
        </View>
      )}
      <IconButton
        icon="arrow-right"
        label="Next"
        color="onAccent"
        background="accent"
        size={ARROW_SIZE}
        isDisabled={saveProfile.isPending}
        onPress={showNextPage}
      />
    </Row>
  );
  return (
    <OnboardingPage
      key={pageIndex}
      pageIndex={pageIndex}
      pageCount={PAGE_COUNT}
      {...heading}
      footer={arrows}>
      {saveProfile.isError && <SaveFailureNotice />}
      <Fields profile={profile} onChange={setProfile} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  arrows: {paddingHorizontal: SPACING.md},
  signOut: {marginLeft: -SPACING.lg},
});
