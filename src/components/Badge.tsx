import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, type Tone, TONE_COLORS, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Limits the system's text size where the badge cannot wrap. */
  maxTextScale?: number;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  maxTextScale = 1.3,
}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <Row gap={6} style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={maxTextScale}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

interface BadgeButtonProps extends BadgeProps {
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  isDisabled?: boolean;
}

/** A badge inside a full-size touch target. */
export function BadgeButton({
  onPress,
  spokenLabel,
  isDisabled,
  ...badge
}: BadgeButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel ?? badge.label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: 5, maxWidth: '100%'},
  label: {flexShrink: 1},
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
});
