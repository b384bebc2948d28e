import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Chevron} from '../../components/Icon';
import {Avatar} from '../../components/profile/Avatar';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useAccount, useProfile} from '../../contexts/account';

export function ProfileCard({onPress}: {onPress: () => void}): ReactElement {
  const {email} = useAccount();
  const {heightCm, weightKg, maxHr} = useProfile();
  const summary = `${heightCm} cm · ${weightKg} kg${maxHr === null ? '' : ` · max\u00a0${maxHr}\u00a0bpm`}`;
  return (
    <Card onPress={onPress} label={`Profile: ${email}, ${summary}`}>
      <Row>
        <Avatar size={56} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {email}
          </Text>
          <Text variant="detail">{summary}</Text>
        </View>
        <Chevron />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
