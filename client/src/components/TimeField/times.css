.times .react-datepicker {
  display: block;
  overflow: hidden;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  font:
    15px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.times
  .react-datepicker
  :is(.react-datepicker__time-container, .react-datepicker__time .react-datepicker__time-box) {
  float: none;
  width: auto;
  border: 0;
}

.times .react-datepicker .react-datepicker__time {
  background: none;
}

/* An hour to a row. */
.times .react-datepicker .react-datepicker__time .react-datepicker__time-box ul.react-datepicker__time-list {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  height: 168px;
}

.times .react-datepicker .react-datepicker__time-box ul.react-datepicker__time-list li[role='option'] {
  height: 48px;
  padding: 0;
  border-radius: 10px;
  color: var(--text);
  line-height: 48px;
}

.times .react-datepicker .react-datepicker__time-box ul.react-datepicker__time-list li[role='option']:hover {
  background: var(--hover);
}

.times .react-datepicker .react-datepicker__time-box ul.react-datepicker__time-list li[role][aria-selected] {
  background: var(--action);
  color: var(--on-action);
}
