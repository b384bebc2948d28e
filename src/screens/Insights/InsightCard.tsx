import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

interface InsightCardProps {
  title: string;
  subtitle: string;
  /** A badge or secondary text at the end of the title row. */
  trailing?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function InsightCard({
  title,
  subtitle,
  trailing,
  children,
  testID,
}: InsightCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      <View>
        <Row gap={SPACING.sm}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Row>
        <Text variant="caption" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm + 2},
  title: {flex: 1},
  subtitle: {marginTop: 2},
});
