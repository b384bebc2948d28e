import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {ScreenBackground} from '../../components/Screen';

export function LaunchScreen(): ReactElement {
  return (
    <ScreenBackground>
      <View accessible role="progressbar" aria-label="Opening Instep" style={styles.center}>
        <Logo size={104} />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  center: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
});
