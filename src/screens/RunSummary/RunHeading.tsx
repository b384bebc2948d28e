import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {InputSheet} from '../../components/InputSheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatLocalDate, formatLocalTime, getYear} from '../../domain/calendar/localDate';
import {acceptValue} from '../../domain/input/parseResult';
import type {Run} from '../../domain/model/run';
import {useUpdateTitle} from '../../hooks/runs';
import {useCurrentYear} from '../../hooks/useToday';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';

const MAX_TITLE_LENGTH = 120;
const LONG_TITLE_LENGTH = 28;

export function RunHeading({run}: {run: Run}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const updateTitle = useUpdateTitle(run.id);
  const isThisYear = useCurrentYear() === getYear(run.localDate);
  const date = formatLocalDate(run.localDate, isThisYear ? 'EEEE d MMMM' : 'EEE d MMMM yyyy');
  return (
    <View>
      <Touchable
        aria-label={`Edit title: ${run.title}`}
        onPress={() => setIsEditing(true)}
        style={styles.titleRow}>
        <Text
          variant={run.title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'title'}
          style={styles.title}>
          {run.title}
        </Text>
        <Icon name="pen" size={15} color="textSecondary" />
      </Touchable>
      <Text variant="detail">
        {date}, {formatLocalTime(Date.parse(run.startedAt), run.utcOffsetMinutes)} ·{' '}
        {run.type === 'outdoor' ? 'Outdoor' : 'Indoor'}
      </Text>
      {isEditing && (
        <InputSheet
          title="Name this run"
          field={{label: 'Title', maxLength: MAX_TITLE_LENGTH}}
          initialText={run.title}
          parse={acceptValue}
          onSave={updateTitle.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: {flexShrink: 1, minWidth: 0},
});
