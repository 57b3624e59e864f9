.calendar .react-datepicker {
  display: block;
  max-width: 380px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  font:
    16px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.calendar .react-datepicker__month-container {
  float: none;
}

.calendar .react-datepicker__header {
  padding: 0;
  border: 0;
  background: none;
}

.calendar .react-datepicker__current-month {
  color: var(--text);
  font-size: 16px;
  line-height: 48px;
}

.calendar .react-datepicker__navigation {
  top: 0;
  width: 48px;
  height: 48px;
}

.calendar .react-datepicker__navigation-icon::before {
  border-color: var(--text);
}

.calendar .react-datepicker__month {
  margin: 0;
}

.calendar :is(.react-datepicker__day-names, .react-datepicker__week) {
  display: flex;
  margin: 0;
}

.calendar :is(.react-datepicker__day-name, .react-datepicker__day) {
  flex: 1;
  margin: 0;
  border-radius: 10px;
  background: none;
  color: var(--text);
  line-height: 48px;
}

.calendar :is(.react-datepicker__day-name, .react-datepicker__day--outside-month) {
  color: var(--muted);
}

.calendar .react-datepicker__day:not([aria-disabled='true']):hover {
  background: var(--hover);
}

.calendar .react-datepicker__day.react-datepicker__day--selected[role] {
  background: var(--action);
  color: var(--on-action);
}
