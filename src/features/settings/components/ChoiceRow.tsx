import {useState} from 'react';

import {type IconComponent, ListRow} from '@ui/components';
import {ChoiceSheet} from '@ui/overlays';
import type {Tone} from '@ui/theme';

interface Props<Value> {
  label: string;
  icon: IconComponent;
  tone: Tone;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet of its choices. */
export function ChoiceRow<Value>({label, icon, tone, ...choice}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        tone={tone}
        value={choice.getLabel(choice.selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          {...choice}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
