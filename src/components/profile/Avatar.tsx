import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {usePhotoUri} from '../../hooks/photo';
import {useTheme} from '../../theme';
import {Icon} from '../Icon';

export function Avatar({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  const uri = usePhotoUri();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.primary,
  };
  return uri ? (
    <Image aria-label="Your photo" source={{uri}} style={circle} />
  ) : (
    <View style={[styles.placeholder, circle]}>
      <Icon name="user" size={0.38 * size} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({placeholder: {alignItems: 'center', justifyContent: 'center'}});
