import { TextField } from './TextField';

export function isConfirmationTyped(text, word) {
  return text.trim().toLowerCase() === word;
}

/** Asks the user to type `word` before an irreversible action. */
export function ConfirmationField({ word, ...fieldProps }) {
  return <TextField label={`Type “${word}” to continue`} autoCapitalize="none" autoCorrect={false} {...fieldProps} />;
}
