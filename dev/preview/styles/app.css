html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  outline: none;
  scrollbar-width: none;
}

/* A flex item shrinks by default in CSS, and not in React Native. */
svg {
  flex-shrink: 0;
}

/*
 * The navigators hide a covered screen with `display: none`. A FlashList in it
 * then measures every row as 0 high and mounts them all. On a phone, a covered
 * screen keeps its layout.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}

/* An inactive tab is only stacked behind the active one, where tests would find it visible. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
