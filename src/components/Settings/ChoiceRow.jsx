import { useState } from 'react';
import { BottomSheet } from '../Dialogs/BottomSheet.jsx';
import { RadioGroup } from '../Forms/RadioGroup.jsx';
import { ListRow } from '../Layout/ListRow.jsx';

/** A row that shows the chosen option and opens a sheet with all of `options`. */
export function ChoiceRow({ title, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <RadioGroup label={title} options={options} value={value} onChange={handleChange} />
        </BottomSheet>
      )}
    </>
  );
}
