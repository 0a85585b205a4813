import Check from 'lucide-react-native/icons/check';

import {Icon, type IconComponent, ListGroup, ListRow} from '../components';
import {Sheet, useCloseSheet} from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Set on each item of a single choice, and omitted on an action. */
  isSelected?: boolean;
  /** Called after the sheet has closed. */
  onPress(): void;
}

/** A group of actions or choices inside a Sheet. */
export function MenuList({items}: {items: MenuItem[]}) {
  const closeSheet = useCloseSheet();
  return (
    <ListGroup>
      {items.map(({isSelected, onPress, ...item}, index) => (
        <ListRow
          key={index}
          {...item}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          accessory={isSelected ? <Icon icon={Check} color="primary" /> : null}
          onPress={() => closeSheet(onPress)}
        />
      ))}
    </ListGroup>
  );
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

export function MenuSheet({title, items, onClose}: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuList items={items} />
    </Sheet>
  );
}

export interface ChoiceSheetProps<Value> extends Omit<MenuSheetProps, 'items'> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function ChoiceSheet<Value>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  ...props
}: ChoiceSheetProps<Value>) {
  const items = values.map(value => ({
    label: getLabel(value),
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
  return <MenuSheet {...props} items={items} />;
}
