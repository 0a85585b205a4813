html,
body {
  overflow: hidden !important;
  background: none !important;
  -webkit-text-size-adjust: 100%;
}

body {
  color: var(--article-text);
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: break-word;
  /* The WebView has no selection menu. */
  user-select: none;
  -webkit-touch-callout: none;
}

article-viewport {
  position: fixed;
  inset: 0;
  overflow-x: auto;
  overflow-y: hidden;
  background: var(--article-surface) !important;
}

.article-scrollable article-viewport {
  overflow-y: auto;
}

html:not(.article-scrollable) .article-cut {
  mask-image: linear-gradient(to top, transparent, black 28px);
}

/* A transform also scales the sizes that a dictionary states in pixels. */
article-content {
  display: flow-root;
  box-sizing: border-box;
  width: calc(100% / var(--article-scale));
  transform: scale(var(--article-scale));
  transform-origin: 0 0;
}

.article-scrollable article-content {
  padding: calc(16px / var(--article-scale));
}

article-content * {
  max-width: 100%;
  /* Colors are read right after they change. */
  transition: none !important;
}

a {
  color: var(--article-link);
}

a[href^='sound:'] {
  text-decoration: none;
}

a[href]:active {
  opacity: 0.5;
}

h1,
h2,
h3 {
  margin: 0.3em 0;
  font-size: 1.2em;
}

p,
ol,
ul {
  margin: 0.3em 0;
}

ol,
ul {
  padding-left: 1.5em;
}

pre {
  white-space: pre-wrap;
}

hr {
  margin: 12px 0;
  border: 0;
  border-top: 1px solid;
  opacity: 0.3;
}

/* The columns of a CSV dictionary that are neither a definition nor an example. */
.extra-columns {
  margin-top: 0.5em;
  font-size: 0.85em;
}

img {
  object-fit: contain;
}

/* Most pictures are dark lines on a transparent ground. */
.article-dark img {
  border-radius: 4px;
  background: whitesmoke;
}
