import { text } from '../../i18n';
import { TextField } from '../ui';

/** `error` is the allowed `{ min, max }`, given while the text is outside it. */
export function IntegerField({ error, ...fieldProps }) {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      errorText={error && text.settings.range(error)}
      {...fieldProps}
    />
  );
}
