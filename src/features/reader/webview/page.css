html {
  --transition: transform 280ms cubic-bezier(0.2, 0.8, 0.3, 1);
  background: var(--color-background);
  color: var(--color-text);
  font-family: Literata, 'PingFang SC', sans-serif;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  user-select: none;
}

html.dark {
  --image-opacity: 0.85;
  /* Black line art with transparency would be invisible. */
  --image-background: var(--color-text);
}

html.reduced-motion {
  --transition: none;
}

html,
body {
  position: relative;
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
}

main {
  height: 100%;
  transition: var(--transition);
}

/* Only screen readers and keyboards reach these. A tap there is an edge tap. */
button {
  position: absolute;
  top: 0;
  width: 16px;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  pointer-events: none;
}

button.previous {
  left: 0;
}

button.next {
  right: 0;
}

/* Pagination */

.track {
  position: relative;
  height: 100%;
  will-change: transform;
}

.track.animated {
  transition: var(--transition);
}

section {
  --margin: 24px;
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
}

section.visible {
  opacity: 1;
}

@media (min-width: 600px) {
  section {
    --margin: 64px;
  }
}

.columns {
  position: absolute;
  inset: 10px var(--margin);
  /* WebKit does not paginate with `column-count: 1`. */
  column-width: 100vw;
  column-gap: calc(2 * var(--margin));
  column-fill: auto;
  overflow-wrap: break-word;
  orphans: 1;
  widows: 1;
}

/* Text */

p {
  margin: 0 0 0.8rem;
}

h2 {
  margin: 1.4rem 0 0.9rem;
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.5;
  word-spacing: 0.08em;
  break-after: avoid;
}

h2:first-child,
h2 + h2 {
  margin-top: 0;
}

span {
  outline: none;
}

span[lang] {
  font-family: 'PingFang SC', sans-serif;
  font-size: 0.9em;
}

.translation {
  margin: -0.45rem 0 1rem;
  color: var(--color-translation);
  font-size: 0.9rem;
}

/* Marks */

.overlay {
  position: absolute;
  z-index: 0;
}

.overlay div {
  position: absolute;
}

[data-layer='spoken'] > div,
[data-layer='highlight'] > div,
[data-layer='saved'] > div,
[data-layer='lookup'] > div,
[data-layer='selection'] > div {
  margin-left: -0.1rem;
  padding: 0 0.1rem;
  border-radius: 0.26rem;
  background: currentColor;
}

[data-layer='spoken'],
[data-layer='highlight'] {
  color: var(--color-highlight);
  opacity: 0.28;
}

[data-layer='saved'] {
  z-index: 1;
  color: var(--color-saved);
}

[data-layer='suggested'] {
  z-index: 2;
}

[data-layer='suggested'] > div {
  box-sizing: border-box;
  border-bottom: 2px dotted var(--color-primary);
}

[data-layer='lookup'],
[data-layer='selection'] {
  z-index: 3;
  color: var(--color-selection);
}

[data-layer='handles'] {
  z-index: 4;
}

[data-layer='handles'] > div {
  padding-left: 2px;
  background: var(--color-primary);
}

[data-layer='handles'] > div::after {
  content: '';
  position: absolute;
  left: -5px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: inherit;
}

[data-layer='handles'] > :first-child {
  margin-left: -2px;
}

[data-layer='handles'] > :first-child::after {
  top: -10px;
}

[data-layer='handles'] > :last-child::after {
  bottom: -10px;
}
