<!DOCTYPE html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; flex: 1; }
      /* The page colours of src/constants/colors.ts, which show until the app has loaded. */
      html { background: #E7EDF7; }
      @media (prefers-color-scheme: dark) {
        html { background: #191E27; color: #F5F5F7; }
      }
    </style>
  </head>
  <body>
    <noscript>Chord Chart Music needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
