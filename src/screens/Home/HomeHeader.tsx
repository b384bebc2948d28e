import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatLocalDate} from '../../domain/calendar/localDate';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useToday} from '../../hooks/useToday';
import type {RootNavigation} from '../../navigation/routes';
import {useAccountSelector} from '../../store/hooks';
import {createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme';
import {summarizeInsoles} from './insoleSummary';
import {useGreeting} from './useGreeting';

function InsoleChip(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const {label, spokenLabel, icon, color, route} = useAccountSelector(
    state => summarizeInsoles(state.devices),
    shallowEqual,
  );
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => navigation.navigate(route)}
      style={styles.chipTarget}>
      <Row gap={6} style={styles.chip}>
        <Icon name={icon} size={14} color={color} />
        <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function HomeHeader({isNewRunner}: {isNewRunner: boolean}): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const greeting = useGreeting();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap={SPACING.sm}>
      <View style={styles.titles}>
        <Text variant="label">
          {formatLocalDate(today, isNarrow ? 'EEE d MMM' : 'EEEE d MMMM')}
        </Text>
        <Text variant={isNarrow ? 'subtitle' : 'title'} role="heading">
          {isNewRunner ? 'Welcome' : greeting}
        </Text>
      </View>
      <InsoleChip />
    </Row>
  );
}

const useStyles = createThemedStyles(({colors, shadow}) =>
  StyleSheet.create({
    titles: {flex: 1},
    chipTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
    chip: {
      minHeight: 34,
      paddingHorizontal: 10,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      ...shadow,
    },
  }),
);
