import { useState, type FormEvent } from 'react';

import type { DateTimePickerProps } from '../../src/types/dateTimePicker.types';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  cancelLabel,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm(selectedValue);
  }

  return (
    <dialog
      ref={showModal}
      className="preview-dialog"
      style={{ colorScheme }}
      aria-label={title}
      onCancel={onCancel}
    >
      <form onSubmit={handleSubmit}>
        <h2>{title}</h2>
        <input
          required
          type={mode}
          aria-label={title}
          value={selectedValue}
          min={mode === 'date' ? minimumDate : undefined}
          max={mode === 'date' ? maximumDate : undefined}
          onChange={event => setSelectedValue(event.target.value)}
        />
        <button type="submit">{confirmLabel}</button>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
