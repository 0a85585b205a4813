import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {useTheme} from '../theme';
import {Button} from './Button';
import {Tag} from './Tag';

interface Props extends ComponentProps<typeof Tag> {
  actionLabel: string;
  onPress(): void;
}

/** A Tag that names a problem, followed by the action that solves it. */
export function ActionTag({actionLabel, onPress, ...tagProps}: Props) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`max-w-full flex-row flex-wrap items-center gap-x-3 gap-y-2`}
    >
      <Tag {...tagProps} />
      <Button
        variant="text"
        label={actionLabel}
        style={tw`-mx-3 -my-3`}
        onPress={() => onPress()}
      />
    </View>
  );
}
