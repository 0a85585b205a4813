import {MAX_SNIPPET_LENGTH} from '@phrasetrail/corpus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Notice, Text} from '@ui/components';
import {Sheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {TextSelection} from '@core/translation';

import {useSelectionTranslationQuery} from '../logic/queries';
import {GlossList} from './GlossList';

const CAUSES = {
  needsSignIn: {icon: LogIn, isRetryable: false},
  needsConnection: {icon: CloudOff, isRetryable: true},
  unavailable: {icon: CircleAlert, isRetryable: true},
  disabled: {icon: CircleAlert, isRetryable: false},
  tooLong: {icon: CircleAlert, isRetryable: false},
};
const BOX_CLASSES = 'min-h-18 rounded-md bg-accent-soft px-3.5 py-3';

function TranslationBox({selection}: {selection: TextSelection}) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation(['translation', 'common']);
  const query = useSelectionTranslationQuery(selection);
  const result = query.data ?? {status: 'unavailable', translation: null};

  if (query.isFetching) {
    return (
      <View
        role="status"
        style={tw`${BOX_CLASSES} flex-row items-center gap-3`}
      >
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="text-secondary">{t('translating')}</Text>
      </View>
    );
  }
  if (result.translation !== null) {
    return (
      <View role="status" style={tw`${BOX_CLASSES} gap-1`}>
        <Text variant="captionStrong" color="primary">
          {t(`selection.${result.status}`)}
        </Text>
        <Text testID="selection-translation" style={tw`text-study leading-7`}>
          {result.translation}
        </Text>
      </View>
    );
  }
  const {icon, isRetryable} = CAUSES[result.status];
  const retryAction = {label: t('common:retry'), onPress: query.refetch};
  return (
    <View role="status">
      <Notice
        icon={icon}
        message={t(`selection.${result.status}`, {limit: MAX_SNIPPET_LENGTH})}
        action={isRetryable ? retryAction : undefined}
      />
    </View>
  );
}

interface Props {
  selection: TextSelection;
  onClose(): void;
}

/** The glosses come from the phone's database, so they never wait for the translation. */
export function SelectionTranslationSheet({selection, onClose}: Props) {
  const {t} = useTranslation('translation');
  return (
    <Sheet title={t('selection.title')} onClose={onClose}>
      <Text variant="study" numberOfLines={5}>
        {selection.text}
      </Text>
      <TranslationBox selection={selection} />
      <GlossList parts={selection.parts} />
    </Sheet>
  );
}
