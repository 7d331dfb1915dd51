<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F4EFE3" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0E0D10" />
    <link rel="icon" type="image/svg+xml" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The page colour is painted before the app loads, so dark mode never flashes. */
      html {
        background: #f4efe3;
      }
      /* Lists scroll; the page does not, and a pull at the top does not reload it. */
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* See components/ui/flat.ts. A focus ring is positioned in its control. */
      #root [data-flat] :not(:focus-visible) {
        position: static;
        z-index: auto;
      }
    </style>
    <style media="(prefers-color-scheme: dark)">
      html {
        background: #0e0d10;
      }
    </style>
    <script>
      // A theme chosen in Settings answers those questions in the system's place.
      try {
        const { theme } = JSON.parse(localStorage.getItem('settings'));
        if (theme === 'light' || theme === 'dark') {
          for (const tag of document.querySelectorAll('[media*=prefers-color-scheme]')) {
            tag.media = tag.media.includes(theme) ? 'all' : 'not all';
          }
        }
      } catch {
        // Nothing has been chosen yet.
      }
    </script>
  </head>
  <body>
    <noscript>Comedy Set Notebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
