import {Children, isValidElement, type PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../theme';

interface ItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a grouped surface, for use in a virtualized list. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ItemProps>) {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden border-l border-r border-divider bg-surface',
        isFirst && 'rounded-t-lg border-t',
        isLast && 'rounded-b-lg border-b',
      )}
    >
      {!isFirst && <View style={tw`mx-3.5 h-px bg-divider`} />}
      {children}
    </View>
  );
}

/** A grouped surface with a divider between its children. */
export function ListGroup({children}: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
