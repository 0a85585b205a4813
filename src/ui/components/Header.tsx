import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {useTheme} from '../theme';
import {RoundButton} from './RoundButton';
import {Text} from './Text';

/** A title shares one line with up to three buttons, so it scales less than body text. */
const MAX_TITLE_SCALE = 1.2;
/** In a narrower window, a tab's title has no room to scale. */
const MIN_WIDTH_FOR_SCALED_TITLE = 360;

/** The large title of a tab. `children` are its actions. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  const {tw} = useTheme();
  const {width} = useWindowDimensions();
  return (
    <View style={tw`min-h-15 flex-row items-center gap-1 pl-4 pr-3.5`}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={width >= MIN_WIDTH_FOR_SCALED_TITLE}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={tw`flex-1`}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** `close` is for a task that the learner leaves, such as an import or a review. */
  backAction?: 'back' | 'close';
}

/** The header of a screen on the root stack. `children` are its actions. */
export function StackHeader({
  title,
  backAction = 'back',
  children,
}: PropsWithChildren<StackHeaderProps>) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={tw`min-h-15 flex-row items-center gap-1 pl-1 pr-3.5`}>
      <RoundButton
        icon={backAction === 'back' ? ArrowLeft : X}
        label={t(backAction)}
        onPress={() => navigation.goBack()}
      />
      <View style={tw`flex-1 flex-row items-center justify-end gap-1`}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={tw`flex-1 text-[18px] leading-6`}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
