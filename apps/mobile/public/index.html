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
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The page colour is painted before any script runs, so dark mode never flashes. */
      html {
        background: #f4efe3;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0e0d10;
        }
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
    </style>
  </head>
  <body>
    <noscript>Comedy Set Notebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
