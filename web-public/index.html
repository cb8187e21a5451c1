<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      /* The splash screen's navy, until the app has painted its own theme. */
      body {
        overflow: hidden;
        background-color: #0b2253;
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript {
        color: white;
      }
    </style>
  </head>
  <body>
    <noscript>You need to enable JavaScript to run this app.</noscript>
    <div id="root"></div>
  </body>
</html>
