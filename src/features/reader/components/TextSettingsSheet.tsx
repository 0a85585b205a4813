import {useMutation} from '@tanstack/react-query';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MarksSwitchRow} from '@features/lookup';
import {ListGroup, Pill, RoundButton, Text} from '@ui/components';
import {Sheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {useServices, useSetting} from '@core/services';

import {ThemeSwatches} from './ThemeSwatches';

const FONT_SIZES = [14, 15, 16, 17, 18, 19, 20, 22, 24, 26, 28, 32, 38];
const LINE_SPACINGS = [
  {name: 'compact', lineHeight: 1.5},
  {name: 'normal', lineHeight: 1.7},
  {name: 'relaxed', lineHeight: 2},
] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

function SettingRow({label, children}: PropsWithChildren<{label: string}>) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-4`}>
      <Text variant="label">{label}</Text>
      <View style={tw`shrink flex-row flex-wrap items-center gap-x-1.5`}>
        {children}
      </View>
    </View>
  );
}

export function TextSettingsSheet({onClose}: {onClose(): void}) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader', {keyPrefix: 'textSettings'});
  const {t: translateAppearance} = useTranslation('settings', {
    keyPrefix: 'theme',
  });
  const {settings} = useServices();
  const {mutate: updateSettings} = useMutation({mutationFn: settings.update});
  const fontSize = useSetting('readerFontSize');
  const selectedLineHeight = useSetting('readerLineHeight');
  const selectedTheme = useSetting('readerTheme');
  const selectedAppearance = useSetting('theme');
  const smallerSize = FONT_SIZES.filter(size => size < fontSize).pop();
  const largerSize = FONT_SIZES.find(size => size > fontSize);

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <SettingRow label={t('fontSize')}>
        <RoundButton
          icon={Minus}
          tone="accent"
          label={t('smaller')}
          disabled={smallerSize === undefined}
          onPress={() => updateSettings({readerFontSize: smallerSize})}
        />
        <Text variant="heading" style={tw`min-w-12 text-center`}>
          {fontSize}
        </Text>
        <RoundButton
          icon={Plus}
          tone="accent"
          label={t('larger')}
          disabled={largerSize === undefined}
          onPress={() => updateSettings({readerFontSize: largerSize})}
        />
      </SettingRow>
      <SettingRow label={t('lineSpacing')}>
        {LINE_SPACINGS.map(({name, lineHeight}) => (
          <Pill
            key={name}
            label={t(name)}
            isSelected={lineHeight === selectedLineHeight}
            onPress={() => updateSettings({readerLineHeight: lineHeight})}
          />
        ))}
      </SettingRow>
      <SettingRow label={translateAppearance('label')}>
        {APPEARANCES.map(theme => (
          <Pill
            key={theme}
            label={translateAppearance(theme)}
            isSelected={theme === selectedAppearance}
            onPress={() => updateSettings({theme})}
          />
        ))}
      </SettingRow>
      <ThemeSwatches
        selectedTheme={selectedTheme}
        onSelect={readerTheme => updateSettings({readerTheme})}
      />
      <ListGroup>
        <MarksSwitchRow />
      </ListGroup>
    </Sheet>
  );
}
