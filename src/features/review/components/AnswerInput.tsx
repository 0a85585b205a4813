import {MAX_LEMMA_LENGTH} from '@phrasetrail/corpus';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {Platform, type TextInputProps} from 'react-native';

import {Input, RoundButton} from '@ui/components';
import {useTheme} from '@ui/theme';

/** A suggestion or a correction would spell the answer for the learner. */
const NO_SUGGESTIONS: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  autoCapitalize: 'none',
  importantForAutofill: 'no',
  // Android keyboards may ignore `autoCorrect`, but none suggests words for a password.
  keyboardType:
    Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
};

export interface AnswerInputProps {
  value: string;
  autoFocus: boolean;
  isKeyboardOpen: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function AnswerInput({
  isKeyboardOpen,
  onSubmit,
  ...inputProps
}: AnswerInputProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  return (
    <Input
      {...NO_SUGGESTIONS}
      {...inputProps}
      isLabelHidden
      disableFullscreenUI
      testID="answer-input"
      label={t('answer.prompt')}
      maxLength={MAX_LEMMA_LENGTH}
      returnKeyType="done"
      containerStyle={tw`mx-5 ${isKeyboardOpen ? 'mb-3' : 'mb-5'}`}
      accessory={
        isKeyboardOpen && (
          <RoundButton
            testID="submit-answer-button"
            icon={ArrowRight}
            tone="primary"
            label={t('front.showAnswer')}
            style={tw`mr-0.5`}
            onPress={onSubmit}
          />
        )
      }
      onSubmitEditing={onSubmit}
    />
  );
}
