import {appendElement} from '../appendElement';

/** The strip that holds the Sections side by side and slides under the viewport. */
export function createTrack(
  container: HTMLElement,
  getBaseOffsetX: () => number,
) {
  const element = appendElement(container, 'div', 'track');
  return {
    element,
    getOffsetX: () => element.getBoundingClientRect().left - getBaseOffsetX(),

    /** Moves the track `offsetX` from where it rests, and ends any animation. */
    setOffsetX(offsetX: number): void {
      element.classList.remove('animated');
      element.style.transform = `translateX(${getBaseOffsetX() + offsetX}px)`;
    },

    animateToRest(): void {
      // Reading the layout commits the transform from which the transition starts.
      element.getBoundingClientRect();
      element.classList.add('animated');
      element.style.transform = `translateX(${getBaseOffsetX()}px)`;
    },
  };
}
