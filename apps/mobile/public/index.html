<!doctype html>
<html lang="he" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#070b18" />
    <title>רשת כשרה</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: var(--page, #070b18);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid var(--focus) !important;
        outline-offset: -2px;
      }
      /* A field draws its own ring, around its icon too. */
      [data-ringed]:focus-visible {
        outline: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>האתר זקוק ל־JavaScript. This site needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
