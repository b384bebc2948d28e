import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

interface OnboardingPageProps {
  pageIndex: number;
  pageCount: number;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  pageIndex,
  pageCount,
  title,
  description,
  footer,
  children,
}: OnboardingPageProps): ReactElement {
  const styles = useStyles();
  const progress = (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
      gap={6}
      style={styles.progress}>
      {Array.from({length: pageCount}, (_, index) => (
        <View key={index} style={[styles.segment, index <= pageIndex && styles.completedSegment]} />
      ))}
    </Row>
  );
  return (
    <Screen header={progress} footer={footer}>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    progress: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm},
    segment: {flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.track},
    completedSegment: {backgroundColor: colors.primary},
    heading: {gap: SPACING.sm},
  }),
);
