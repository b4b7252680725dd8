import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { margin: 24, padding: 12, font: '24px Outfit' };

const Spinner = ({ mode, value, onChange }) => {
  const handleChange = event => {
    const date = parse(event.target.value, VALUE_FORMATS[mode], value);
    if (isValid(date)) {
      onChange(date);
    }
  };
  return (
    <input
      data-testid="spinner"
      type={mode}
      defaultValue={format(value, VALUE_FORMATS[mode])}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
};

export default Spinner;
