import {countWords, truncateText} from '@phrasetrail/text';
import Eraser from 'lucide-react-native/icons/eraser';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Input, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {PasteButton, showMessage} from './PasteButton';

/** A native text field lays out all of its text on each change, so a book would freeze it. */
const MAX_EDITABLE_LENGTH = 30_000;
const PREVIEW_LENGTH = 2000;

interface Props {
  text: string;
  /** The link in `text` is imported, so the word count does not apply. */
  isLink: boolean;
  errorMessage: string | undefined;
  onChange(text: string): void;
}

export function PastedTextField({text, isLink, errorMessage, onChange}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['import', 'common']);
  const deferredText = useDeferredValue(text);
  const wordCount = useMemo(() => countWords(deferredText), [deferredText]);
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;

  function clearText() {
    onChange('');
    showMessage({
      message: t('paste.cleared'),
      action: {label: t('common:undo'), onPress: () => onChange(text)},
    });
  }

  return (
    <View style={tw`grow`}>
      <Input
        // A new field, so that the preview is scrolled to its start.
        key={String(isEditable)}
        testID="text-input"
        multiline
        label={t(isEditable ? 'paste.textLabel' : 'paste.previewLabel')}
        placeholder={t('paste.textPlaceholder')}
        value={isEditable ? text : truncateText(text, PREVIEW_LENGTH)}
        readOnly={!isEditable}
        autoCorrect={false}
        errorMessage={errorMessage}
        containerStyle={tw`min-h-36 grow basis-0`}
        style={tw`font-study text-study`}
        onChangeText={onChange}
      />
      <View style={tw`flex-row items-center justify-between gap-2 pl-1`}>
        <Text variant="caption" color="text-muted">
          {!isLink && t('paste.wordCount', {count: wordCount})}
        </Text>
        {text === '' ? (
          <PasteButton onPaste={onChange} />
        ) : (
          <Button
            variant="text"
            icon={Eraser}
            label={t('paste.clear')}
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}
