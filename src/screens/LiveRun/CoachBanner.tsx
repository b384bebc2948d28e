import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {FadeIn, useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {clampValue} from '../../domain/arithmetic';
import {type ColorName, RADIUS, SPACING, useTheme} from '../../theme';
import type {BannerContent, BannerTone} from './bannerContent';

const FADE_DURATION_MS = 250;
const MAX_TEXT_SCALE = {compact: 1.1, regular: 1.3};
/** A longer title is set smaller, so that it stays on one line. */
const MAX_LARGE_TITLE_LENGTH = 14;

const BANNER_COLORS: Record<
  BannerTone,
  {background: ColorName; title: ColorName; detail: ColorName}
> = {
  neutral: {background: 'surface', title: 'text', detail: 'textSecondary'},
  primary: {background: 'primary', title: 'onPrimary', detail: 'onPrimary'},
  accent: {background: 'accent', title: 'onAccent', detail: 'onAccent'},
  good: {background: 'goodBackground', title: 'good', detail: 'text'},
  fair: {background: 'fairBackground', title: 'fair', detail: 'text'},
  poor: {background: 'poorBackground', title: 'poor', detail: 'text'},
};

/** Its height does not depend on `content`, so the figures below it never move. */
export function CoachBanner({
  content,
  isCompact,
}: {
  content: BannerContent;
  isCompact: boolean;
}): ReactElement {
  const {tone, icon, title, detail} = content;
  const {colors, shadow} = useTheme();
  const {fontScale} = useWindowDimensions();
  const bannerColors = BANNER_COLORS[tone];
  const backgroundColor = colors[bannerColors.background];
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, {duration: FADE_DURATION_MS}),
  }));
  const maxTextScale = isCompact ? MAX_TEXT_SCALE.compact : MAX_TEXT_SCALE.regular;
  const height = (isCompact ? 58 : 72) * clampValue(fontScale, 1, maxTextScale);
  const longTitleVariant = isCompact ? 'bodyStrong' : 'heading';
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: maxTextScale,
  };
  return (
    <Animated.View
      accessible
      testID="coach-banner"
      // The neutral banner's detail changes every second.
      aria-live={tone === 'neutral' ? 'off' : 'polite'}
      style={[styles.banner, {height}, shadow, backgroundStyle]}>
      <Animated.View
        key={title}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[styles.content, isCompact && styles.compactContent]}>
        <View style={styles.icon}>
          <Icon
            name={icon}
            size={isCompact ? 20 : 24}
            color={tone === 'neutral' ? 'primary' : bannerColors.title}
          />
        </View>
        <View style={styles.text}>
          <Text
            {...textProps}
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? longTitleVariant : 'subtitle'}
            color={bannerColors.title}>
            {title}
          </Text>
          <Text {...textProps} variant={isCompact ? 'detail' : 'body'} color={bannerColors.detail}>
            {detail}
          </Text>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, borderRadius: RADIUS.card},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  compactContent: {gap: SPACING.sm, paddingHorizontal: SPACING.sm},
  icon: {width: 30, alignItems: 'center'},
  text: {flex: 1},
});
