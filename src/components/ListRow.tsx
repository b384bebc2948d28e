import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {Chevron, Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Takes the place of `icon`: an `IconTile` or a photo. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A badge or a control at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress` and no `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const content = (
    <Row style={styles.row}>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={17} color={isDestructive ? 'poor' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'poor' : 'text'}>
          {title}
        </Text>
        {detail && <Text variant="detail">{detail}</Text>}
      </View>
      {value && (
        <Text variant="detail" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Chevron />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {minHeight: 56, paddingVertical: SPACING.sm + 2},
  icon: {width: 22, alignItems: 'center'},
  text: {flex: 1},
  value: {maxWidth: '50%'},
});
