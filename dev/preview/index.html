<!doctype html>
<!-- The language selects the Simplified forms of Chinese glyphs. -->
<html lang="zh-CN" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1"
    />
    <title>Phrasetrail preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/fonts.css" />
    <link rel="stylesheet" href="./styles/app.css" />
    <link rel="stylesheet" href="./styles/phone.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg width="72" height="13" viewBox="0 0 72 13" fill="currentColor">
        <rect y="8" width="3" height="4" rx="1" />
        <rect x="4.7" y="6" width="3" height="6" rx="1" />
        <rect x="9.4" y="3.5" width="3" height="8.5" rx="1" />
        <rect x="14.1" y="1" width="3" height="11" rx="1" />
        <circle cx="32" cy="10.4" r="1.6" />
        <path
          d="M25 4.8a10 10 0 0 1 14 0M27.8 7.6a6 6 0 0 1 8.4 0"
          fill="none"
          stroke="currentColor"
          stroke-width="1.8"
          stroke-linecap="round"
        />
        <rect
          x="46.5"
          y="0.5"
          width="22"
          height="12"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity="0.5"
        />
        <rect x="48.5" y="2.5" width="18" height="8" rx="2" />
        <rect x="70" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <p id="other-tab-notice" hidden>
      The preview is running in another tab, which holds its database. It starts
      here when that tab is closed.
    </p>
  </body>
</html>
