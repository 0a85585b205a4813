import {appendElement} from '../appendElement';

/** The strip that holds the Sections side by side and slides under the viewport. */
export function createTrack(container: HTMLElement, getRestingX: () => number) {
  const element = appendElement(container, 'div', 'track');
  return {
    element,
    getOffsetX: () => element.getBoundingClientRect().left - getRestingX(),

    /** Moves the track `offsetX` from where it rests, and ends any animation. */
    setOffsetX(offsetX: number): void {
      element.classList.remove('animated');
      element.style.transform = `translateX(${getRestingX() + offsetX}px)`;
    },

    animateToRest(): void {
      // Reading the layout commits the transform from which the transition starts.
      element.getBoundingClientRect();
      element.classList.add('animated');
      element.style.transform = `translateX(${getRestingX()}px)`;
    },
  };
}
