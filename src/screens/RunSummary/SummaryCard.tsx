import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

interface SummaryCardProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function SummaryCard({title, trailing, children}: SummaryCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={title}>
      <Row gap={SPACING.sm} justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm}, header: {flexWrap: 'wrap'}});
