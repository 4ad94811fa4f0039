import { useState } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '../../../src/shared/services/system';
import './BrowserDatePicker.css';

function DateDialog({ title, date, onConfirm, onCancel }: DatePickerProps) {
  const [value, setValue] = useState(date);
  return (
    <div className="date-picker" role="dialog" aria-label={title}>
      <form action={() => onConfirm(value)}>
        <strong>{title}</strong>
        <input
          type="date"
          aria-label="Date"
          required
          value={value}
          onChange={event => setValue(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Confirm</button>
      </form>
    </div>
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  return props.isVisible ? createPortal(<DateDialog {...props} />, document.body) : null;
}
