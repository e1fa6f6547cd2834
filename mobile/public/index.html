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
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #52525b transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Flag League needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
