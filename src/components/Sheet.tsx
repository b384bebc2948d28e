import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, RADIUS, SPACING} from '../theme';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

interface SheetProps {
  title: string;
  /** Called by the close button, a tap outside, and Android's back button. */
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({title, onClose, onShow, children}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={onShow}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top + SPACING.lg}]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet}>
          <Row style={styles.header}>
            <Text variant="subtitle" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="xmark" label="Close" color="textSecondary" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + SPACING.lg}]}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    header: {paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
    title: {flex: 1},
    content: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
  }),
);
