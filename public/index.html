<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A drag on a plot must not scroll the page or swipe back through the history. */
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: 100%;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-color: var(--accentText);
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
        contain: strict;
      }
    </style>
    <script>
      // The web has no splash screen, so the blank page takes the chosen theme before the app loads.
      document.documentElement.style.colorScheme =
        /"theme":"(light|dark)"/.exec(localStorage.settings)?.[1] ?? '';
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="status" aria-live="polite"></div>
  </body>
</html>
