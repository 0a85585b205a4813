import {zodResolver} from '@hookform/resolvers/zod';
import {MAX_FOLDER_NAME_LENGTH, MAX_TITLE_LENGTH} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {FormInput} from '@ui/components';
import {Dialog} from '@ui/overlays';

const MAX_LENGTHS = {folder: MAX_FOLDER_NAME_LENGTH, source: MAX_TITLE_LENGTH};

interface Props {
  entity: keyof typeof MAX_LENGTHS;
  title: string;
  initialName?: string;
  /** The dialog closes when this resolves, and keeps its text if this rejects. */
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({
  entity,
  title,
  initialName = '',
  onSave,
  onClose,
}: Props) {
  const {t} = useTranslation(['library', 'common']);
  const maxLength = MAX_LENGTHS[entity];
  const {control, handleSubmit} = useForm({
    defaultValues: {name: initialName},
    resolver: zodResolver(
      z.object({
        name: z
          .string()
          .trim()
          .min(1, t(`${entity}.nameRequired`))
          .max(maxLength, t('nameTooLong', {maxLength})),
      }),
    ),
  });
  const saveName = useMutation({mutationFn: onSave, onSuccess: onClose});
  const submitName = handleSubmit(({name}) => saveName.mutate(name));
  return (
    <Dialog
      title={title}
      confirmLabel={t('common:save')}
      isConfirming={saveName.isPending}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <FormInput
        testID="name-input"
        control={control}
        name="name"
        label={t(`${entity}.nameLabel`)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </Dialog>
  );
}
