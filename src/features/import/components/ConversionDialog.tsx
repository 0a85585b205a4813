import {truncateText} from '@phrasetrail/text';
import Captions from 'lucide-react-native/icons/captions';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Film from 'lucide-react-native/icons/film';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconBadge, Text} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useTheme} from '@ui/theme';

import type {ConversionOffer} from '../logic/useConversionOffer';

const MAX_NAME_LENGTH = 40;
const DETAIL_ROWS = [
  {name: 'quality', icon: Film},
  {name: 'subtitles', icon: Captions},
  {name: 'transfer', icon: CloudUpload},
] as const;

export function ConversionDialog({
  fileName,
  isRequired,
  resolve,
}: ConversionOffer) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const kind = isRequired ? 'required' : 'optional';
  return (
    <Dialog
      title={t('conversion.title')}
      message={t(`conversion.${kind}.message`, {
        fileName: truncateText(fileName, MAX_NAME_LENGTH),
      })}
      confirmLabel={t('conversion.confirm')}
      cancelLabel={t(`conversion.${kind}.decline`)}
      onConfirm={() => resolve(true)}
      onCancel={() => resolve(false)}
    >
      {DETAIL_ROWS.map(({name, icon}) => (
        <View key={name} style={tw`flex-row items-center gap-3`}>
          <IconBadge icon={icon} tone="accent" />
          <Text variant="caption" color="text-secondary" style={tw`flex-1`}>
            {t(`conversion.${name}`)}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}
