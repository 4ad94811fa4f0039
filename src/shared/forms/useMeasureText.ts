import { useState } from 'react';
import type { QuantityCodec } from './quantities';

interface TextEdit {
  text: string;
  value: number | null;
  /** The value before the first keystroke. */
  initialValue: number | null;
}

/**
 * Keeps the typed text for as long as `value` is the one parsed from it. Displayed text is rounded,
 * so it is never parsed back: an untouched or retyped field keeps its exact value.
 */
export function useMeasureText(
  value: number | null,
  codec: QuantityCodec,
  onChange: (value: number | null) => void,
) {
  const [lastEdit, setLastEdit] = useState<TextEdit | null>(null);
  const edit = lastEdit && Object.is(lastEdit.value, value) ? lastEdit : null;
  const initialValue = edit ? edit.initialValue : value;
  const initialText =
    initialValue === null || Number.isNaN(initialValue) ? '' : codec.formatInput(initialValue);

  function parseText(text: string): number | null {
    if (text.trim() === '') {
      return null;
    }
    return text === initialText ? initialValue : codec.parseText(text);
  }

  function changeText(text: string): void {
    const parsedValue = parseText(text);
    setLastEdit({ text, value: parsedValue, initialValue });
    onChange(parsedValue);
  }

  return { text: edit?.text ?? initialText, isEdited: edit !== null, changeText };
}
