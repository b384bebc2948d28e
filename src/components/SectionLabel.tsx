import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {Row} from './Row';
import {Text} from './Text';

export function SectionLabel({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({row: {marginTop: SPACING.xs}, title: {flexShrink: 1}});
