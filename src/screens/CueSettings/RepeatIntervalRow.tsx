import Slider from '@react-native-community/slider';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {formatSpokenDuration} from '../../domain/coaching/speechText';
import {splitDuration} from '../../domain/units/format';
import {MIN_TOUCH_SIZE, useTheme} from '../../theme';

const INTERVAL_RANGE_S = {min: 15, max: 180, step: 15};
const TITLE = 'Repeat at most every';

/** Returns "30 s", "1 min" or "1 min 30 s". */
function formatInterval(intervalS: number): string {
  const {minutes, seconds} = splitDuration(intervalS);
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`].filter(Boolean).join(' ');
}

interface RepeatIntervalRowProps {
  intervalS: number;
  onChange: (intervalS: number) => void;
}

export function RepeatIntervalRow({intervalS, onChange}: RepeatIntervalRowProps): ReactElement {
  const {colors} = useTheme();
  // The slider moves its thumb to `value`, so feeding each change back would disturb a drag.
  const [initialIntervalS] = useState(intervalS);
  return (
    <View>
      <ListRow
        icon="hourglass-half"
        title={TITLE}
        trailing={<Badge label={formatInterval(intervalS)} />}
      />
      <Slider
        // The library passes its props to the native view, which does not know `aria-label`.
        accessibilityLabel={TITLE}
        aria-valuemin={INTERVAL_RANGE_S.min}
        aria-valuemax={INTERVAL_RANGE_S.max}
        aria-valuenow={intervalS}
        aria-valuetext={formatSpokenDuration(intervalS)}
        minimumValue={INTERVAL_RANGE_S.min}
        maximumValue={INTERVAL_RANGE_S.max}
        step={INTERVAL_RANGE_S.step}
        value={initialIntervalS}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE, marginTop: -8, marginBottom: 4},
});
