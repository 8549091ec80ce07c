import {useState} from 'react';
import ActionRow from '@components/cards/ActionRow';
import ChoiceSheet from '@components/sheets/ChoiceSheet';

/** A settings row that opens a sheet of `options`. */
export default function ChoiceRow({icon, ...choiceProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = choiceProps;
  return (
    <>
      <ActionRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet {...choiceProps} onClosed={() => setIsOpen(false)} />
      )}
    </>
  );
}
