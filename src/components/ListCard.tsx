import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme';
import {Card} from './Card';

/** A card of rows with a divider between each pair. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {paddingVertical: 2},
    divider: {height: 1, backgroundColor: colors.divider},
  }),
);
