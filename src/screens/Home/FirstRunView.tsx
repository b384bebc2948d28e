import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/Icon';
import {Insole} from '../../components/Insole';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Row';
import {HealthRing} from '../../components/technique/HealthRing';
import {Text} from '../../components/Text';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {SPACING} from '../../theme';

export function FirstRunView({onStartRun}: {onStartRun: () => void}): ReactElement {
  const ringSize = useIsCompactHeight() ? 156 : 196;
  const insoleHeight = 0.56 * ringSize;
  return (
    <>
      <View style={styles.introduction}>
        <HealthRing health={null} size={ringSize} strokeWidth={14}>
          <Row>
            <Insole foot="left" height={insoleHeight} />
            <Insole foot="right" height={insoleHeight} />
          </Row>
        </HealthRing>
        <Text variant="subtitle" role="heading" style={styles.title}>
          No runs yet
        </Text>
        <Text color="textSecondary" align="center">
          Your first run shows how your feet land.
        </Text>
      </View>
      <Button label="Start first run" icon="play" onPress={onStartRun} />
      <ListCard>
        <ListRow
          leading={<IconTile name="shoe-prints" />}
          title="Technique and Running Health"
          detail="After your first run"
        />
        <ListRow
          leading={<IconTile name="chart-simple" />}
          title="A distance range for your week"
          detail="After three runs"
        />
        <ListRow
          leading={<IconTile name="scale-balanced" />}
          title="Too much or too little training"
          detail="After three weeks"
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: 2, marginBottom: SPACING.xs},
  title: {marginTop: SPACING.sm},
});
