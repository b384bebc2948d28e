import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {StepBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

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
  const progress = (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}

      style={styles.progress}>
      <StepBar completedCount={pageIndex + 1} stepCount={pageCount} />
    </View>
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

const styles = StyleSheet.create({
  progress: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm},

  heading: {gap: SPACING.sm},
});
