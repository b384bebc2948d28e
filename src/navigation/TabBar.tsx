import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useServices} from '../contexts/services';
import {createThemedStyles, RADIUS, SPACING, useTheme} from '../theme';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'house',
  Run: 'person-running',
  History: 'calendar-days',
  Insights: 'chart-simple',
  Settings: 'gear',
};

/** Floats over the screens, and reports its height so that they can keep their last row clear. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {Gradient} = useServices();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, {paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.sm)}]}>
      <Gradient
        colors={[`${colors.backgroundEnd}00`, colors.backgroundEnd, colors.backgroundEnd]}
        start={{x: 0, y: 0}}
        end={{x: 0, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          function selectTab(): void {
            navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            navigation.navigate(route.name);
          }
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}>
              <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon
                  name={TAB_ICONS[route.name as keyof TabParamList]}
                  size={17}
                  color={isSelected ? 'onTabActive' : 'text'}
                />
              </View>
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                style={styles.label}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadow, isDark}) =>
  StyleSheet.create({
    container: {position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: 10},
    bar: {
      flexDirection: 'row',
      borderRadius: RADIUS.card,
      borderWidth: isDark ? 1 : 0,
      borderColor: colors.divider,
      backgroundColor: colors.tabBar,
      ...shadow,
    },
    tab: {flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: 5},
    icon: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 19,
      overflow: 'hidden',
    },
    selectedIcon: {backgroundColor: colors.tabActive},
    label: {fontSize: 12},
  }),
);
