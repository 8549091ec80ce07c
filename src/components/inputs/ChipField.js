import ChipGroup from './ChipGroup';
import Field from './Field';

export default function ChipField({hint, error, ...groupProps}) {
  return (
    <Field label={groupProps.label} hint={hint} error={error}>
      <ChipGroup {...groupProps} />
    </Field>
  );
}
