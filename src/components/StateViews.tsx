import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, type Tone, TONE_COLORS, useTheme} from '../theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export function LoadingIndicator(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  actionLabel: string;
  actionIcon?: IconName;
  onAction: () => void;
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}: EmptyStateProps): ReactElement {
  const {colors, shadow} = useTheme();
  return (
    <View style={styles.state}>
      <View
        style={[
          styles.iconCircle,
          {borderColor: colors.track, backgroundColor: colors.surface},
          shadow,
        ]}>
        <Icon name={icon} size={38} color={TONE_COLORS[tone].foreground} />
      </View>
      <Text variant="subtitle" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      {children}
    </View>
  );
}

/** `title` says what failed: "We couldn’t load your runs". */
export function ErrorState({title, onRetry}: {title: string; onRetry: () => void}): ReactElement {
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="poor"
      title={title}
      message="Nothing has been lost. Please try again."
      actionLabel="Retry"
      actionIcon="rotate-right"
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl},
  iconCircle: {
    width: 112,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 8,
  },
  action: {marginTop: SPACING.md},
});
