import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {Card} from './Card';
import {Row} from './Row';
import {Text} from './Text';

interface TitledCardProps {
  title: string;
  subtitle?: string;
  /** A badge or secondary text after the title. It wraps when the row is too narrow for both. */
  trailing?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function TitledCard({
  title,
  subtitle,
  trailing,
  children,
  testID,
}: TitledCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      <View style={styles.header}>
        <Row gap={SPACING.sm} justify="space-between" style={styles.titleRow}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Row>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  header: {gap: 2},
  titleRow: {flexWrap: 'wrap', rowGap: 2},
  title: {flexShrink: 1},
});
