import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSession, useSessionState} from '../../contexts/session';
import type {RootNavigation} from '../../navigation/routes';

/** Opens only over the tabs, so that it never interrupts a run. */
export function RemoteDeletionSheet(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const session = useSession();
  const state = useSessionState();
  const isFocused = useIsFocused();
  if (!isFocused || state.status !== 'ready' || !state.isDeletedRemotely) {
    return null;
  }

  function openBackup(): void {
    session.dismissRemoteDeletion();
    navigation.navigate('Backup');
  }

  return (
    <Sheet title="Your account was deleted" onClose={() => session.dismissRemoteDeletion()}>
      <Text color="textSecondary">
        It was deleted on another phone. The runs on this phone are untouched: back them up before
        you sign out or erase them.
      </Text>
      <Button label="Back up my runs" icon="box-archive" onPress={openBackup} />
      <Button label="Not now" variant="link" onPress={() => session.dismissRemoteDeletion()} />
    </Sheet>
  );
}
