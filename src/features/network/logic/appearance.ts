import {useTranslation} from 'react-i18next';

import type {ColorName, Tone} from '@ui/theme';
import {selectDefinition} from '@core/corpus';
import type {LearningState, NetworkNode} from '@core/network';
import {useSetting} from '@core/services';

export const STATE_APPEARANCES: Record<
  LearningState,
  {tone: Tone; fill: ColorName}
> = {
  mastered: {tone: 'accent', fill: 'accent-soft'},
  learning: {tone: 'yellow', fill: 'yellow-soft'},
  new: {tone: 'neutral', fill: 'surface'},
};

export interface NodeActions {
  onOpen(node: NetworkNode): void;
  onCenter(lemma: string): void;
}

/** Returns a node's definition on one line, and its label for screen readers. */
export function useNodeTexts(node: NetworkNode & {isOpposite?: boolean}) {
  const {t} = useTranslation('network');
  const language = useSetting('explanationLang');
  const definition = selectDefinition(node, language).replaceAll('\n', '  ');
  const labelParts = [
    node.lemma,
    node.isOpposite && t('opposite'),
    t(`state.${node.learningState}`),
    definition,
  ];
  return {definition, label: labelParts.filter(Boolean).join(', ')};
}
