import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../theme';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

interface ScreenHeaderProps {
  title?: string;
  onBack: () => void;
  /** An `IconButton`. */
  action?: ReactNode;
}

export function ScreenHeader({title, onBack, action}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap={SPACING.xs} style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      <View style={styles.title}>
        {title && (
          <Text variant="heading" role="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: 2, paddingTop: SPACING.xs},
  title: {flex: 1},
  action: {minWidth: MIN_TOUCH_SIZE},
});
