import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';

interface Props {
  code: string;
  codeLength: number;
  hasError: boolean;
  onChange(code: string): void;
}

function extractCode(text: string, codeLength: number): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, codeLength);
}

/** One cell per digit, six to a row, under a single text field so that autofill and paste work. */
export function CodeInput({code, codeLength, hasError, onChange}: Props) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('auth');
  return (
    <View>
      <View aria-hidden style={tw`flex-row flex-wrap justify-between gap-y-2`}>
        {Array.from({length: codeLength}, (_, index) => (
          <View
            key={index}
            style={tw.style(
              'min-h-15 w-[15%] items-center justify-center rounded-md border-2 bg-surface',
              index < code.length ? 'border-outline' : 'border-divider',
              index === code.length && 'border-primary',
              hasError && 'border-coral',
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        testID="code-input"
        accessibilityLabel={t('codeLabel')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor={colors.transparent}
        value={code}
        // iOS delivers no touches to a view whose opacity is 0.01 or less.
        style={tw`absolute inset-0 text-transparent opacity-2`}
        onChangeText={text => onChange(extractCode(text, codeLength))}
      />
    </View>
  );
}
