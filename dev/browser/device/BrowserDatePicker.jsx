// Each mode edits one character range of the ISO string.
const MODES = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

const INPUT_STYLE = {
  padding: 16,
  border: '1px solid GrayText',
  borderRadius: 10,
  background: 'transparent',
  font: '18px Figtree-Regular',
};

export function BrowserDatePicker({ label, mode, isDark, utcDate, onChange }) {
  const { type, start, end } = MODES[mode];
  const isoString = utcDate.toISOString();

  function handleChange({ target }) {
    const date = new Date(isoString.slice(0, start) + target.value + isoString.slice(end));
    if (!Number.isNaN(date.getTime())) onChange(date);
  }

  return (
    <input
      data-testid="date-picker"
      aria-label={label}
      type={type}
      defaultValue={isoString.slice(start, end)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
