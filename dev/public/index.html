<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Whichbox</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A phone draws no focus ring round a text field. */
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
