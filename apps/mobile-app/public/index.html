<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps the Duress button above the keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--colour-page);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn JavaScript on to use Nurse Call.</noscript>
    <div id="root"></div>
  </body>
</html>
