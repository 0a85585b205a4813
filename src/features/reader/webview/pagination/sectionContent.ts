import type {MappedSentence} from '../document/textMap';

/** What a renderer has put into a Section's columns. */
export interface SectionContent {
  sentences: MappedSentence[];
  /** Every image and every parent of visible text, in reading order. None contains another. */
  leaves: HTMLElement[];
  /** Returns the first leaf at or after the element with the id `fragment`. */
  findLeaf?(fragment: string): HTMLElement | undefined;
}

export type RenderSection = (columns: HTMLElement) => SectionContent;
