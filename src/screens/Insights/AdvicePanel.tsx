import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export function AdvicePanel({label, advice}: {label?: string; advice: string}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.panel}>
      {label && (
        <Text variant="label" color="primary">
          {label}
        </Text>
      )}
      <Text variant="detail" color="text">
        {advice}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    panel: {
      gap: 2,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceTinted,
    },
  }),
);
