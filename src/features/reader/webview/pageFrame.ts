import type {Appearance} from '../bridge';
import {appendElement} from './appendElement';
import type {Direction} from './document/gestures';

/** Creates the element for the text, between the page buttons of screen readers. */
export function createPageFrame(onTurnPage: (direction: Direction) => void) {
  const previousButton = appendPageButton('previous', -1);
  const content = appendElement(document.body, 'main');
  const nextButton = appendPageButton('next', 1);

  function appendPageButton(className: string, direction: Direction) {
    const button = appendElement(document.body, 'button', className);
    button.addEventListener('click', () => onTurnPage(direction));
    return button;
  }

  // A screen reader scrolls to a Sentence that continues on the next page.
  document.body.addEventListener('scroll', () => document.body.scrollTo(0, 0));

  return {
    content,

    setAppearance(appearance: Appearance): void {
      const {style, classList} = document.documentElement;
      style.fontSize = `${appearance.fontSize}px`;
      style.lineHeight = String(appearance.lineHeight);
      for (const [name, color] of Object.entries(appearance.colors)) {
        style.setProperty(`--color-${name}`, color);
      }
      classList.toggle('reduced-motion', appearance.isMotionReduced);
      classList.toggle('dark', appearance.isDark);
      previousButton.setAttribute('aria-label', appearance.labels.previousPage);
      nextButton.setAttribute('aria-label', appearance.labels.nextPage);
    },

    shiftContentUp(distance: number): void {
      content.style.transform = `translateY(${-distance}px)`;
    },
  };
}
