/** Precedes a book's CSS, which cannot override the `!important` declarations. */
export const BASE_STYLES = `
html, body {
  display: block !important;
  float: none !important;
  width: auto !important;
  margin: 0 !important;
  padding: 0 !important;
  font-size: 1rem !important;
}
* { max-width: 100%; box-sizing: border-box; border-color: var(--color-divider); outline: none; }
p { margin: 0 0 0.8rem; }
h1, h2, h3, h4, h5, h6 { margin: 1.4rem 0 0.9rem; font-size: 1rem; line-height: 1.4; break-after: avoid; }
h1 { font-size: 1.4rem; }
h2 { font-size: 1.25rem; }
h3 { font-size: 1.1rem; }
blockquote, dd { margin: 0.8rem 0 0.8rem 1.2rem; }
/* A hanging indent tells a wrapped line of verse from the next line. */
.linegroup > div, .stanza > div, .lg > div { padding-left: 1em; text-indent: -1em; }
figure { margin: 1rem 0; text-align: center; }
figcaption, table { font-size: 0.85rem; }
ol, ul { padding-left: 1.6rem; }
td, th { overflow-wrap: anywhere; }
pre { font-family: inherit; font-size: 0.85rem; white-space: pre-wrap; }
sub, sup { line-height: 0; }
hr { margin: 1.2rem auto; border-style: solid; border-width: 1px 0 0; }
a[role='link'] { color: var(--color-primary); }
img {
  max-height: calc(100vh - 32px);
  object-fit: contain;
  vertical-align: middle;
  break-inside: avoid;
  background: var(--image-background);
  opacity: var(--image-opacity, 1);
}
img[data-standalone] { display: block; margin: 0 auto; }
[epub-type~='pagebreak'], [data-role~='doc-pagebreak'], .pagenum, .pageno, .x-ebookmaker-pageno { display: none; }
[data-first] { margin-top: 0 !important; padding-top: 0 !important; }
:host(.plate) * { margin: 0 auto !important; padding: 0 !important; }
:host(.plate) body { display: grid !important; align-content: center; grid-template-columns: 100%; height: calc(100vh - 24px); }
`;
