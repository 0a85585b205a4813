import {zodResolver} from '@hookform/resolvers/zod';
import {MAX_DAILY_NEW_LIMIT, MIN_DAILY_NEW_LIMIT} from '@phrasetrail/corpus';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FormInput, Pill} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useTheme} from '@ui/theme';

import {createDailyLimitSchema} from '../logic/dailyLimitSchema';

const PRESETS = ['10', '20', '30', '50'];
const RANGE = {min: MIN_DAILY_NEW_LIMIT, max: MAX_DAILY_NEW_LIMIT};

interface Props {
  initialLimit: number;
  onSave(limit: number): void;
  onClose(): void;
}

export function DailyLimitDialog({initialLimit, onSave, onClose}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['settings', 'common']);
  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {limit: String(initialLimit)},
    resolver: zodResolver(
      createDailyLimitSchema(t('dailyNewLimit.invalid', RANGE)),
    ),
  });
  const typedLimit = useWatch({control, name: 'limit'});
  const submitLimit = handleSubmit(({limit}) => {
    onSave(Number(limit));
    onClose();
  });

  return (
    <Dialog
      title={t('dailyNewLimit.label')}
      message={t('dailyNewLimit.message')}
      confirmLabel={t('common:save')}
      onConfirm={submitLimit}
      onCancel={onClose}
    >
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {PRESETS.map(preset => (
          <Pill
            key={preset}
            label={preset}
            isSelected={preset === typedLimit}
            style={tw`grow`}
            onPress={() => setValue('limit', preset, {shouldValidate: true})}
          />
        ))}
      </View>
      <FormInput
        control={control}
        name="limit"
        testID="daily-limit-input"
        label={t('dailyNewLimit.field', RANGE)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => submitLimit()}
      />
    </Dialog>
  );
}
