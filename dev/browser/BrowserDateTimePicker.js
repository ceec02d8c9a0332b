import { format } from 'date-fns/format';
import { fonts, radii } from '../../src/theme/tokens';

const INPUT_STYLE = {
  padding: 12,
  fontSize: 22,
  fontFamily: fonts.semiBold,
  borderRadius: radii.field,
  border: '1px solid grey',
};

/** Stands in for the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({ mode, value, themeVariant, onValueChange }) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(event) {
    if (event.target.value === '') return;
    const { date, time } = { ...parts, [mode]: event.target.value };
    onValueChange(event, new Date(`${date}T${time}`));
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme: themeVariant }}
    />
  );
}
