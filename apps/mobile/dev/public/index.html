<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#070A18" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        background: #070a18;
      }

      body {
        overflow: hidden;
        font-family: Roboto, system-ui, sans-serif;
      }

      #root {
        display: flex;
        height: 100%;
        /* A hidden toast waits below the screen, and would let the whole page scroll. */
        overflow: clip;
      }

      /* A covered screen keeps its layout, as on a phone. Otherwise its list loses its position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* Korean wraps at word boundaries. react-native-web sets its own overflow-wrap on text. */
      body * {
        word-break: keep-all;
        overflow-wrap: anywhere !important;
        scrollbar-width: none;
      }

      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }

      /* React Navigation names its own typefaces in a browser. */
      a[role='tab'] > [dir] {
        font-family: inherit !important;
      }

      input:focus,
      textarea:focus,
      [data-vaul-drawer] {
        outline: none;
      }

      /* These rules give the sheet its native look. @expo/ui styles vaul inline. */
      [data-vaul-drawer] {
        padding: 0 0 env(safe-area-inset-bottom) !important;
        border-radius: 28px 28px 0 0 !important;
      }

      /* A scroll view's transform would confine the sheet's backdrop to that view. */
      div:has([data-vaul-overlay]) {
        transform: none !important;
      }

      [data-vaul-overlay] {
        background-color: rgb(0 0 0 / 60%) !important;
      }

      [data-vaul-drawer] [data-vaul-handle] {
        width: 36px;
        height: 4px;
        margin-top: 10px;
        background: rgb(255 255 255 / 20%);
        opacity: 1;
      }

      @media (prefers-reduced-motion) {
        [data-vaul-drawer],
        [data-vaul-overlay] {
          animation-duration: 1ms !important;
          transition-duration: 1ms !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
