import { useState } from 'react';
import type { DateTimePickerProps } from '../../mobile/src/services/types';
import { PickerDialog } from '../../mobile/src/ui';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [input, setInput] = useState<HTMLInputElement | null>(null);

  function handleDone() {
    if (input?.reportValidity()) onConfirm(input.value);
  }

  return (
    <PickerDialog title={title} onDone={handleDone} onCancel={onCancel}>
      <input
        ref={setInput}
        className="date-input"
        aria-label={title}
        type={mode}
        defaultValue={value}
        min={minimum ?? '1970-01-01'}
        max={maximum ?? '2100-12-31'}
        required
      />
    </PickerDialog>
  );
}
