import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLengthLabel} from '@features/library';
import {SourceCover} from '@features/sourceFile';
import {SourceTypeIcon, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Folder, Source} from '@core/corpus';

interface Props {
  source: Source;
  folders: Folder[];
}

export function SourceHeading({source, folders}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const lengthLabel = useLengthLabel(source);
  const folder = folders.find(({id}) => id === source.folderId);
  const details = [
    t(`sourceType.${source.type}`),
    lengthLabel,
    source.author,
    folder?.name,
  ];
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <SourceCover
        source={source}
        width={52}
        fallback={<SourceTypeIcon type={source.type} size="large" />}
      />
      <View style={tw`flex-1`}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {source.title}
        </Text>
        <Text variant="caption" color="text-muted" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
