import type {ArticleEvent, ShowArticleCommand} from '../bridge';
import {createColorRules} from './colorRules';
import {isLightColor, parseColor} from './colors';

declare global {
  interface Window {
    ReactNativeWebView: {postMessage(data: string): void};
  }
}

const LINK = /^(?:(sound|entry):([^#]*))?(?:#(.*))?$/;

// No selector of a dictionary names these two elements.
const viewport = document.createElement('article-viewport');
const content = document.createElement('article-content');
const dictionaryStyle = document.createElement('style');
const colorStyle = document.createElement('style');

function postEvent(event: ArticleEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function updateHeight(): void {
  const height = Math.ceil(content.getBoundingClientRect().height);
  viewport.classList.toggle('article-cut', height > viewport.clientHeight + 1);
  if (content.hasChildNodes() && viewport.clientWidth > 0) {
    postEvent({type: 'resized', height});
  }
}

function scrollToAnchor(anchor: string | undefined): void {
  const name = CSS.escape(anchor ?? '');
  const target = name && content.querySelector(`#${name}, [name=${name}]`);
  viewport.scrollTop = target
    ? viewport.scrollTop + target.getBoundingClientRect().top
    : 0;
}

function labelRecordings(label: string): void {
  const links = [...content.querySelectorAll('a[href^="sound:"]')];
  // The icon can be a picture or a font that did not come with the dictionary.
  links
    .filter(link => !link.querySelector('img'))
    .filter(link => link.getBoundingClientRect().width === 0)
    .forEach(link => link.append('🔊'));
  links
    .filter(link => !/\w/.test(link.textContent ?? ''))
    .forEach(link => link.setAttribute('aria-label', label));
}

function showArticle(command: ShowArticleCommand): void {
  const {style, classList} = document.documentElement;
  for (const [name, color] of Object.entries(command.colors)) {
    style.setProperty(`--article-${name}`, color);
  }
  style.setProperty('--article-scale', String(command.fontScale));
  const surface = parseColor(getComputedStyle(viewport).backgroundColor).color;
  classList.toggle('article-dark', !isLightColor(surface));
  classList.toggle('article-scrollable', command.isScrollable);

  colorStyle.textContent = '';
  dictionaryStyle.textContent = command.stylesheet;
  // The server has sanitized it, and the Content-Security-Policy blocks scripts and remote loads.
  content.innerHTML = command.html;
  labelRecordings(command.recordingLabel);
  colorStyle.textContent = createColorRules(content, surface);
  scrollToAnchor(command.anchor);
  if (command.anchor) {
    // A picture that loads above the anchor moves it.
    for (const image of content.querySelectorAll('img')) {
      image.addEventListener('load', () => scrollToAnchor(command.anchor));
    }
  }
  updateHeight();
}

function decodeAnchor(fragment: string | undefined): string | undefined {
  try {
    return fragment && decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}

function followLink(href: string): void {
  const [, scheme, encodedTarget = '', fragment] = LINK.exec(href) ?? [];
  const target = decodeURIComponent(encodedTarget);
  const anchor = decodeAnchor(fragment);
  if (scheme === 'sound') {
    postEvent({type: 'recordingTapped', path: target});
  } else if (target) {
    postEvent({type: 'linkTapped', word: target, anchor});
  } else if (document.querySelector('.article-scrollable')) {
    scrollToAnchor(anchor);
  } else if (anchor) {
    postEvent({type: 'linkTapped', anchor});
  }
}

document.head.append(dictionaryStyle, colorStyle);
viewport.append(content);
document.body.append(viewport);
new ResizeObserver(updateHeight).observe(content);
window.addEventListener('resize', updateHeight);
content.addEventListener('click', event => {
  const link = (event.target as Element).closest('a[href]');
  if (link) {
    event.preventDefault();
    followLink(link.getAttribute('href') ?? '');
  }
});
window.addEventListener('message', ({data}) => showArticle(JSON.parse(data)));
postEvent({type: 'ready'});
