import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {AccountErrorNotice} from '../../components/profile/AccountErrorNotice';
import {Avatar} from '../../components/profile/Avatar';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useAccount} from '../../contexts/account';
import {useEditPhoto, usePhotoUri} from '../../hooks/photo';
import {useIsOnline} from '../../hooks/useIsOnline';
import {SPACING} from '../../theme';

export function PhotoEditor(): ReactElement {
  const {email} = useAccount();
  const hasPhoto = usePhotoUri() !== null;
  const isOnline = useIsOnline();
  const editPhoto = useEditPhoto();
  const [isConfirming, setIsConfirming] = useState(false);

  function removePhoto(): void {
    setIsConfirming(false);
    editPhoto.mutate('remove');
  }

  return (
    <>
      <View style={styles.identity}>
        <Avatar size={112} />
        <Text variant="heading" align="center" style={styles.email}>
          {email}
        </Text>
        {isOnline ? (
          <Row gap={0}>
            <Button
              label={hasPhoto ? 'Change photo' : 'Add a photo'}
              variant="link"
              isBusy={editPhoto.isPending}
              onPress={() => editPhoto.mutate('choose')}
            />
            {hasPhoto && (
              <Button
                label="Remove"
                variant="link"
                isDisabled={editPhoto.isPending}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </Row>
        ) : (
          <Text variant="detail" align="center">
            You’re offline. Changing your photo needs a connection.
          </Text>
        )}
      </View>
      <AccountErrorNotice error={editPhoto.error} onLeave={editPhoto.reset} />
      {isConfirming && (
        <ConfirmSheet
          title="Remove your photo?"
          message="It’s deleted from our server, and from every phone you’re signed in on."
          confirmLabel="Remove photo"
          onConfirm={removePhoto}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center'},
  email: {marginTop: SPACING.md, maxWidth: '100%'},
});
