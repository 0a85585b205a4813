import {Image, View} from 'react-native';

import {Icon, SOURCE_TYPE_ICONS} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

/** The icon shows until the image covers it, and stays if the image cannot be decoded. */
export function Artwork({path, size}: {path: string | null; size: number}) {
  const {tw} = useTheme();
  const {files} = useServices().platform;
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-tile border border-outline bg-accent`,
        {width: size, height: size},
      ]}
    >
      <Icon icon={SOURCE_TYPE_ICONS.podcast} size={size / 2} color="ink" />
      {path !== null && (
        <Image
          testID="podcast-artwork"
          accessibilityIgnoresInvertColors
          source={{uri: files.getUri(path)}}
          // Android otherwise decodes the image at its full size.
          resizeMethod="resize"
          style={tw`absolute size-full`}
        />
      )}
    </View>
  );
}
