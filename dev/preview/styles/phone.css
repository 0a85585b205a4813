:root {
  --status-bar-height: 47px;
  --safe-area-insets: var(--status-bar-height) 0 34px;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > [style*='safe-area-inset-top'] {
  padding: var(--safe-area-insets) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

/* The inverse of a dialog's grey backdrop is the same grey. */
body:has([data-testid='dialog']) :is(.status-bar, .home-indicator) {
  mix-blend-mode: normal;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 22px 0 36px;
}

.status-bar::before {
  content: '9:41';
  font:
    600 16px -apple-system,
    Roboto,
    Arial,
    sans-serif;
}

.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

@media (orientation: landscape) {
  :root {
    --safe-area-insets: 0 47px 21px;
  }

  .status-bar {
    display: none;
  }
}

#other-tab-notice {
  position: fixed;
  z-index: 99999;
  inset: 0;
  align-content: center;
  margin: 0;
  padding: 32px;
  background: white;
  font:
    17px/1.5 Arial,
    sans-serif;
  text-align: center;
}

body.desktop {
  display: flex;
  overflow: auto;
  background: #55565a;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: 844px;
  margin: auto;
  border: 10px solid #111;
  border-radius: 56px;
  background: white;
}
