import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {FOOT_NAMES} from '../../components/devices/deviceLabels';
import {Insole} from '../../components/Insole';
import {Text} from '../../components/Text';
import {type Foot, INSOLE_BY_FOOT} from '../../domain/model/device';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {useAccountSelector} from '../../store/hooks';
import {SPACING} from '../../theme';
import {PairedBadge} from './PairedBadge';

export function FootCard({foot}: {foot: Foot}): ReactElement {
  const device = useAccountSelector(state => state.devices.byKind[INSOLE_BY_FOOT[foot]].device);
  const isCompact = useIsCompactHeight();
  return (
    <Card style={styles.card}>
      <Insole foot={foot} height={isCompact ? 48 : 136} isActive={device !== null} />
      <Text variant="bodyStrong">{FOOT_NAMES[foot]}</Text>
      {device ? <PairedBadge device={device} /> : <Badge label="Not paired" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm},
});
