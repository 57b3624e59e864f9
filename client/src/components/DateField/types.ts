export interface DateInputProps {
  label: string;
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (date: string) => void;
  invalid?: boolean;
  disabled?: boolean;
}
