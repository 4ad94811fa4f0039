import moment from 'moment';
import { useMemo } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../shared/services/system';

const DATE_FORMAT = 'YYYY-MM-DD';

export function NativeDatePicker({ isVisible, title, date, onConfirm, onCancel }: DatePickerProps) {
  // Android reopens its dialog whenever the Date's identity changes.
  const localDate = useMemo(() => moment(date, DATE_FORMAT).toDate(), [date]);
  return (
    <DateTimePickerModal
      mode="date"
      accessibilityLabel={title}
      isVisible={isVisible}
      isDarkModeEnabled
      date={localDate}
      onConfirm={selected => onConfirm(moment(selected).format(DATE_FORMAT))}
      onCancel={onCancel}
    />
  );
}
