/** Takes a `YYYY-MM-DD` date or an `HH:mm` time in the browser's own field. */
function DateInput({ mode, value, label, disabled, onChange }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      readOnly={disabled}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={event => onChange(event.target.value)}
      className="box-border min-h-14 max-w-full grow rounded-control border border-solid border-edge bg-white px-3 font-sans text-body text-ink read-only:bg-page"
    />
  );
}

export default DateInput;
