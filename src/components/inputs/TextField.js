import {useState} from 'react';
import Field from './Field';
import TextBox from './TextBox';

export default function TextField({
  label,
  isOptional,
  hint,
  error,
  isInvalid = Boolean(error),
  ...boxProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{label, isOptional, isFocused, hint, error}}>
      <TextBox
        {...boxProps}
        label={label}
        isFocused={isFocused}
        onFocusChange={setIsFocused}
        isInvalid={isInvalid}
      />
    </Field>
  );
}
