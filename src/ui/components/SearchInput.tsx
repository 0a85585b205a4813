import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {Input, type InputProps} from './Input';
import {RoundButton} from './RoundButton';

interface Props extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput(props: Props) {
  const {t} = useTranslation();
  return (
    <Input
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        props.value !== '' && (
          <RoundButton
            icon={X}
            iconColor="text-muted"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
