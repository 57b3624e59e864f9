<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Crew Manager</title>
    <meta name="description" content="Schedules, call times and talkback for touring crews." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0C0C1B" media="(prefers-color-scheme: dark)" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Crew" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/logo.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* Pulling a list down must not reload the app. */
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: 100%;
      }
      body {
        height: var(--visible-height, 100%);
        /* Sheets are fixed to the body, so that they too end above the keyboard. */
        contain: layout;
      }
      /* Zoomed past the smallest phone's size, the page pans instead of crushing its controls. */
      @media (max-width: 319px) {
        html {
          overflow: auto;
        }
        body {
          min-width: 320px;
          min-height: 520px;
        }
      }
      /* A covered screen keeps its layout, or its list would take every row for zero high and load them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Where it can, the browser skips the screen outright instead of restyling each part of it. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          visibility: inherit;
          content-visibility: hidden;
        }
      }
      /* A browser scrolls even a hidden overflow to reach a field, which would lift a sheet as it slides in. */
      [aria-modal] div[style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* Firefox would draw a solid track over whatever is behind a list. */
      @supports (-moz-appearance: none) {
        html {
          scrollbar-color: #888 transparent;
        }
      }
      /* The base styles of Box, Label and PlainTouchable. Any other style wins over these. */
      :where([data-box], [data-words], [data-shaded]) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background-color: transparent;
      }
      :where([data-words]) {
        display: inline;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where([data-box], [data-shaded]) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where([data-shaded]:enabled) {
        cursor: pointer;
        touch-action: manipulation;
      }
      @media (hover: hover) {
        [data-shaded]:enabled:hover {
          background-image: linear-gradient(var(--hovered), var(--hovered));
        }
      }
      [data-shaded]:enabled:active {
        background-image: linear-gradient(var(--pressed), var(--pressed));
      }
      #root {
        display: flex;
        height: 100%;
        touch-action: manipulation;
      }
      /* The logo, which the build puts there until the app has started. */
      #root > svg {
        width: 72px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Crew Manager needs JavaScript. Turn it on in the browser's settings, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
