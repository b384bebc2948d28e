import {Picker} from '@react-native-picker/picker';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {formatMonth, shiftMonth} from '../../domain/calendar/months';
import {createThemedStyles, FONTS, RADIUS, SPACING, useTheme} from '../../theme';

interface MonthPickerSheetProps {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onSelect: (month: string) => void;
  onClose: () => void;
}

export function MonthPickerSheet({
  month,
  firstMonth,
  lastMonth,
  onSelect,
  onClose,
}: MonthPickerSheetProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const [selectedMonth, setSelectedMonth] = useState(month);
  const months = [];
  for (let option = lastMonth; option >= firstMonth; option = shiftMonth(option, -1)) {
    months.push(option);
  }
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <View style={styles.box}>
        <Picker
          // The library passes only this label to the native view, and drops `aria-label`.
          accessibilityLabel="Month"
          selectedValue={selectedMonth}
          onValueChange={value => setSelectedMonth(value)}
          dropdownIconColor={colors.primary}
          style={styles.picker}
          itemStyle={styles.item}>
          {months.map(option => (
            <Picker.Item
              key={option}
              value={option}
              label={formatMonth(option)}
              fontFamily={FONTS.semiBold}
            />
          ))}
        </Picker>
      </View>
      <Button label="Show runs" onPress={() => onSelect(selectedMonth)} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => {
  const text = {fontFamily: FONTS.semiBold, fontSize: 18, color: colors.text};
  return StyleSheet.create({
    box: {
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceTinted,
    },
    picker: {...text, minHeight: 54, borderWidth: 0, backgroundColor: colors.surfaceTinted},
    item: text,
  });
});
