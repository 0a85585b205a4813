import {
  EXPLANATION_LANGUAGES,
  type ExplanationLanguage,
} from '@phrasetrail/corpus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {TONES, useTheme} from '@ui/theme';

interface Props {
  value: ExplanationLanguage;
  onChange(language: ExplanationLanguage): void;
}

export function LanguageSwitch({value, onChange}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  return (
    <View role="radiogroup" style={tw`-mr-1 flex-row`}>
      {EXPLANATION_LANGUAGES.map(language => {
        const tone = TONES[language === value ? 'primary' : 'neutral'];
        return (
          <Touchable
            key={language}
            role="radio"
            testID={`explanation-language-${language}`}
            aria-label={t(`language.${language}.label`)}
            aria-checked={language === value}
            style={tw`min-h-12 min-w-12 justify-center px-1`}
            onPress={() => onChange(language)}
          >
            <View
              style={tw`items-center rounded-sm bg-${tone.background} p-1.5`}
            >
              <Text variant="tag" color={tone.foreground}>
                {t(`language.${language}.symbol`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
