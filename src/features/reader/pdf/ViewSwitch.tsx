import FileImage from 'lucide-react-native/icons/file-image';
import TextIcon from 'lucide-react-native/icons/text-align-start';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

const VIEWS = [
  {name: 'text', icon: TextIcon},
  {name: 'pages', icon: FileImage},
] as const;

interface Props {
  view: (typeof VIEWS)[number]['name'];
  onSwitch(): void;
}

/** The row under a PDF's header. `children` are at its end. */
export function ViewSwitch({
  view,
  onSwitch,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation('pdf');
  return (
    <View style={tw`flex-row items-center justify-between gap-2 pl-4 pr-6`}>
      <View role="radiogroup" style={tw`flex-row px-0.5`}>
        <View
          style={tw`absolute inset-x-0 inset-y-1.5 rounded-full bg-surface-muted`}
        />
        {VIEWS.map(({name, icon}) => {
          const isSelected = name === view;
          const color = isSelected ? 'on-primary' : 'text-secondary';
          return (
            <Touchable
              key={name}
              role="radio"
              testID={`pdf-view-${name}`}
              aria-checked={isSelected}
              style={tw`h-12 py-2`}
              onPress={() => !isSelected && onSwitch()}
            >
              <View
                style={tw.style(
                  'flex-1 flex-row items-center gap-1.5 rounded-full px-3',
                  isSelected ? 'bg-primary' : 'bg-transparent',
                )}
              >
                <Icon icon={icon} size={16} color={color} />
                <Text
                  variant="captionStrong"
                  color={color}
                  maxFontSizeMultiplier={1.3}
                >
                  {t(`views.${name}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {children}
    </View>
  );
}
