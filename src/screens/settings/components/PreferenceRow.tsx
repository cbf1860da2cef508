import {useState} from 'react';

import {Icon, ListRow, RowGroup, Sheet, type IconName} from '../../../components';
import {useAction} from '../../../hooks/useAction';

interface PreferenceRowProps<Value> {
  title: string;
  icon: IconName;
  value: Value;
  options: {value: Value; label: string}[];
  onChange(value: Value): Promise<void>;
}

/** A row that shows the current choice, and offers the others in a sheet. */
export function PreferenceRow<Value>({
  title,
  icon,
  value,
  options,
  onChange,
}: PreferenceRowProps<Value>) {
  const {runAction} = useAction();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
        <RowGroup>
          {options.map(option => (
            <ListRow
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              title={option.label}
              trailing={option.value === value && <Icon name="check-circle" color="primaryText" />}
              hasChevron={false}
              onPress={() => runAction(() => onChange(option.value).then(closeSheet))}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
