export { enGB } from 'date-fns/locale/en-GB';
export { default as DatePicker } from 'react-datepicker';
