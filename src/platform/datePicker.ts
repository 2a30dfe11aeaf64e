/** The picker shows and reads Istanbul wall-clock time, whatever the phone's time zone. */
export interface DatePickerProps {
  isOpen: boolean;
  /** In `date` mode only the Istanbul date of the result is meaningful. */
  mode: 'date' | 'datetime';
  title: string;
  /** Selected when the picker opens. */
  value: Date;
  /** Limits the selectable days. A time earlier on the same day can still be returned. */
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  /** A second button that empties an optional field. */
  clearAction?: { label: string; onPress: () => void };
  /** Called on dismissal, and also after `onConfirm` and `clearAction`. */
  onClose: () => void;
}
