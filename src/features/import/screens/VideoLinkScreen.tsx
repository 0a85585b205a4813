import {zodResolver} from '@hookform/resolvers/zod';
import Download from 'lucide-react-native/icons/download';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {useResumeAfterSignIn} from '@features/billing';
import {
  Button,
  Input,
  ListGroup,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SwitchRow,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {findFirstLink, getLinkHost} from '@core/links';
import type {ScreenProps} from '@core/navigation';

import {ImportFormHeader} from '../components/ImportFormHeader';
import {PasteButton} from '../components/PasteButton';
import {SupportedLinks} from '../components/SupportedLinks';
import {useImportVideoLink} from '../logic/useImportVideoLink';

interface LinkInput {
  link: string;
  shouldCache: boolean;
}

export function VideoLinkScreen({route}: ScreenProps<'VideoLink'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const {control, handleSubmit} = useForm({
    defaultValues: {link: route.params.text ?? ''},
    resolver: zodResolver(
      z.object({
        link: z
          .string()
          .transform(findFirstLink)
          .pipe(z.string(t('videoLink.required'))),
      }),
    ),
  });
  const {field, fieldState} = useController({control, name: 'link'});
  const [shouldCache, setShouldCache] = useState(true);
  const {startImport, resetImport, isImporting, errorMessage} =
    useImportVideoLink(route.params.folderId);
  const recordInput = useResumeAfterSignIn<LinkInput>(input => {
    field.onChange(input.link);
    setShouldCache(input.shouldCache);
    startImport(input.link, input);
  });
  const submitLink = handleSubmit(({link}) => {
    recordInput({link, shouldCache});
    startImport(link, {shouldCache});
  });
  const url = findFirstLink(field.value);

  function changeText(text: string) {
    resetImport();
    field.onChange(text);
  }

  return (
    <Screen testID="video-link-screen">
      <ImportFormHeader
        title={t('formats.videoLink.title')}
        isImporting={isImporting}
        onCancel={resetImport}
      />
      <ScreenScrollView contentContainerStyle={tw`gap-3`}>
        <View>
          <Input
            testID="link-input"
            multiline
            label={t('videoLink.label')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={field.value}
            errorMessage={fieldState.error?.message ?? errorMessage}
            style={tw`h-24`}
            onChangeText={changeText}
          />
          <View style={tw`flex-row items-center justify-between gap-2 pl-1`}>
            <Text
              variant="caption"
              color="text-muted"
              numberOfLines={1}
              style={tw`flex-1`}
            >
              {url && getLinkHost(url)}
            </Text>
            <PasteButton onPaste={changeText} />
          </View>
        </View>
        <ListGroup>
          <SwitchRow
            icon={Download}
            tone="accent"
            label={t('videoLink.cache')}
            isOn={shouldCache}
            onChange={setShouldCache}
          />
        </ListGroup>
        <SupportedLinks />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          testID="submit-link-button"
          label={t('paste.submit')}
          isLoading={isImporting}
          onPress={() => submitLink()}
        />
      </ScreenFooter>
    </Screen>
  );
}
