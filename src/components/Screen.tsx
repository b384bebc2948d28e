import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../contexts/services';
import {SPACING, useTheme} from '../theme';
import {Text} from './Text';

interface ScreenProps {
  /** A large title that scrolls with the content. */
  title?: string;
  /** Pinned above the content: a `ScreenHeader`. */
  header?: ReactNode;
  /** Pinned below the content, clear of the keyboard and the tab bar. */
  footer?: ReactNode;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

const GRADIENT_START = {x: 0, y: 0};
const GRADIENT_END = {x: 1, y: 1};

/** The gradient and the top inset, for a screen that lays out or scrolls its own content. */
export function ScreenBackground({children}: {children: ReactNode}): ReactElement {
  const {Gradient} = useServices();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, {paddingTop: insets.top, backgroundColor: colors.backgroundStart}]}>
      <Gradient
        colors={[colors.backgroundStart, colors.backgroundEnd]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/** Returns the padding that keeps content clear of the floating tab bar or the home indicator. */
export function useBottomPadding(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + SPACING.md;
}

/** A scrolling column of cards on the gradient. */
export function Screen({title, header, footer, scrollRef, children}: ScreenProps): ReactElement {
  const {colors} = useTheme();
  const bottomPadding = useBottomPadding();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A line marks where content scrolls under the footer.
  const borderColor =
    contentHeight > viewportHeight + SPACING.md ? colors.track : colors.transparent;
  return (
    <ScreenBackground>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: footer ? SPACING.md : bottomPadding},
          ]}>
          {title && (
            <Text variant="title" role="heading">
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, {paddingBottom: bottomPadding, borderColor}]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
