import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ListGroup,
  SectionTitle,
  SelectionMark,
  Text,
  Touchable,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ExportFormat} from '@core/export';

import {FormatThumbnail} from './FormatThumbnail';

interface Props {
  title: string;
  formats: readonly ExportFormat[];
  selectedFormat: ExportFormat;
  onSelect(format: ExportFormat): void;
}

/** `children` follow the title. */
export function FormatGroup({
  title,
  formats,
  selectedFormat,
  onSelect,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation('export');
  return (
    <View role="radiogroup" aria-label={title} style={tw`gap-2`}>
      <SectionTitle title={title}>{children}</SectionTitle>
      <ListGroup>
        {formats.map(format => (
          <Touchable
            key={format}
            testID={`export-format-${format}`}
            role="radio"
            aria-checked={format === selectedFormat}
            style={tw`flex-row items-center gap-3 px-3.5 py-3`}
            onPress={() => onSelect(format)}
          >
            <FormatThumbnail format={format} />
            <View style={tw`flex-1 gap-0.5`}>
              <Text variant="subheading">{t(`format.${format}.title`)}</Text>
              <Text variant="caption" color="text-secondary">
                {t(`format.${format}.description`)}
              </Text>
            </View>
            <SelectionMark isSelected={format === selectedFormat} />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}
