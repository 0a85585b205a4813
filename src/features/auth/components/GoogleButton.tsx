import googleLogo from '@iconify-icons/logos/google-icon';
import {useTranslation} from 'react-i18next';
import {SvgXml} from 'react-native-svg';

import {Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

const LOGO_XML = `<svg viewBox="0 0 ${googleLogo.width} ${googleLogo.height}">${googleLogo.body}</svg>`;

/** Google's branding guidelines fix the colors, the border, the logo and the wording. */
export function GoogleButton({onPress}: {onPress(): void}) {
  const {tw} = useTheme();
  const {t} = useTranslation('auth');
  return (
    <Touchable
      testID="google-button"
      role="button"
      style={tw`min-h-13 flex-row items-center justify-center gap-3 rounded-full border border-google-outline bg-google px-4 py-2`}
      onPress={() => onPress()}
    >
      <SvgXml xml={LOGO_XML} width={20} height={20} />
      <Text
        color="on-google"
        maxFontSizeMultiplier={1.3}
        style={tw`shrink text-center text-subheading font-semibold`}
      >
        {t('signInWithGoogle')}
      </Text>
    </Touchable>
  );
}
