import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {RADIUS, SPACING, type Tone, TONE_COLORS, useTheme} from '../theme';
import {Card} from './Card';
import {Chevron, Icon, type IconName, IconTile} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

export interface Message {
  title: string;
  detail?: string;
}

interface NoticeProps extends Message {
  tone?: Tone;
  icon?: IconName;
}

/** A tinted panel for the outcome of an action. Screen readers announce it when it appears. */
export function Notice({
  title,
  detail,
  tone = 'poor',
  icon = 'triangle-exclamation',
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={19} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {detail && (
          <Text variant="detail" color="text">
            {detail}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function SaveFailureNotice(): ReactElement {
  return (
    <Notice
      title="We couldn’t save that"
      detail="Check that your phone has free storage, then try again."
    />
  );
}

interface InfoCardProps extends Message {
  icon: IconName;
  tone?: Tone;
  /** Makes the card a button with a chevron. */
  onPress?: () => void;
  /** Shown under `detail`: a `BadgeButton`, or more text. */
  children?: ReactNode;
}

/** A card with an icon tile, a title and an explanation. */
export function InfoCard({
  icon,
  tone,
  title,
  detail,
  onPress,
  children,
}: InfoCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {detail && <Text variant="detail">{detail}</Text>}
          {children}
        </View>
        {onPress && <Chevron />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {padding: SPACING.lg, borderRadius: RADIUS.card},
  text: {flex: 1},
});
