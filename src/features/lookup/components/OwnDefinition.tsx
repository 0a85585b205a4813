import {zodResolver} from '@hookform/resolvers/zod';
import {
  type ExplanationLanguage,
  MAX_DEFINITION_LENGTH,
} from '@phrasetrail/corpus';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {Button, FormInput} from '@ui/components';
import {Dialog, DiscardDialog} from '@ui/overlays';
import {useTheme} from '@ui/theme';

import type {Entry} from '../logic/useEntry';
import {useSaveOwnDefinition} from '../logic/useSaveOwnDefinition';

interface Props {
  entry: Entry;
  language: ExplanationLanguage;
}

function DefinitionDialog({
  entry,
  language,
  onClose,
}: Props & {onClose(): void}) {
  const {tw} = useTheme();
  const {t} = useTranslation(['lookup', 'common']);
  const {control, getValues, handleSubmit} = useForm({
    defaultValues: {definition: ''},
    resolver: zodResolver(
      z.object({
        definition: z
          .string()
          .trim()
          .min(1, t('ownDefinition.empty'))
          .max(
            MAX_DEFINITION_LENGTH,
            t('ownDefinition.tooLong', {limit: MAX_DEFINITION_LENGTH}),
          ),
      }),
    ),
  });
  const saving = useSaveOwnDefinition(entry, language, onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (getValues('definition').trim() === '') {
      onClose();
    } else {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    }
  }

  return (
    <>
      <Dialog
        title={entry.headword}
        confirmLabel={t('common:save')}
        isConfirming={saving.isPending}
        onConfirm={handleSubmit(({definition}) => saving.mutate(definition))}
        onCancel={requestClose}
      >
        <FormInput
          testID="own-definition-input"
          control={control}
          name="definition"
          label={t('ownDefinition.label')}
          autoFocus
          multiline
          style={tw`max-h-40 min-h-24`}
        />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={onClose}
          onKeepEditing={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

/** Lets the learner define an entry that neither a dictionary nor its Phrase defines. */
export function OwnDefinition(props: Props) {
  const {t} = useTranslation('lookup');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {isUnlisted, isPhraseLoading, phrase} = props.entry;
  const hasDefinition = Boolean(phrase?.definitionZh || phrase?.definitionEn);
  return (
    <>
      {isUnlisted && !isPhraseLoading && !hasDefinition && (
        <Button
          variant="text"
          icon={PenLine}
          label={t('ownDefinition.action')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <DefinitionDialog {...props} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
