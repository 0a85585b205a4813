import {Text} from '@ui/components';

/** `text` separates its paragraphs by an empty line. */
export function Paragraphs({text}: {text: string}) {
  return text.split('\n\n').map((paragraph, index) => (
    <Text key={index} selectable color="text-secondary">
      {paragraph}
    </Text>
  ));
}
