<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F6F6F9" />
    <title>Standup</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="preload" href="/fonts/inter-latin.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      /* A family of its own: an unloaded face makes Chromium look up a system font per text size. */
      @font-face {
        font-family: InterExtended;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-latin-ext.woff2) format('woff2');
        unicode-range: U+100-2FF, U+1E00-1EFF, U+20A0-20C0;
      }
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-latin.woff2) format('woff2');
        unicode-range: U+0-FF, U+131, U+152-153, U+300-30A, U+2000-206F, U+20AC, U+2122, U+2212;
      }
      html {
        background: #f6f6f9;
        -webkit-font-smoothing: antialiased;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0e0f14;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* `:where` lets a control override these. The radius keeps a row's ring inside its card. */
      :where(:focus-visible) {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
        border-radius: 13px;
      }
      /* A second ring keeps the focus visible on a button of the same colour. */
      button:focus-visible,
      [role='radio']:focus-visible {
        box-shadow: inset 0 0 0 4px Canvas;
      }
      :focus-visible:has(> [data-focus-ring]) {
        outline: none;
        box-shadow: none;
      }
      :focus-visible > [data-focus-ring] {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Standup needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
