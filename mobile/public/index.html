<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0F0F10" />
    <title>Flag League</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0f0f10;
        color: #fff;
      }
      body {
        overflow: hidden;
        touch-action: manipulation;
      }
      #root {
        position: relative;
        display: flex;
        /* A hidden toast waits below the edge, and the page must not scroll to it. */
        overflow: clip;
      }
      /* Shown until the app has arrived, in a font that needs no download. */
      #splash {
        display: flex;
        align-items: center;
        gap: 12px;
        margin: auto;
        color: #e6a817;
        font:
          700 30px system-ui,
          sans-serif;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #52525b transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Flag League needs JavaScript.</noscript>
    <div id="root">
      <div id="splash">
        <svg width="33" height="40" viewBox="14 10 23 29" aria-hidden="true">
          <path d="M16 12v25" stroke="#fff" stroke-width="2.5" stroke-linecap="round" />
          <path d="M19 12.5h16l-4.5 6.5 4.5 6.5H19z" fill="currentColor" /></svg
        >Flag League
      </div>
    </div>
  </body>
</html>
