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
      /* A covered screen keeps its layout on a phone, and so its scroll position. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone draws no focus ring round a text field. */
      input,
      textarea {
        outline: none;
      }
      /* Draws react-native-web's switch with the size and colours of a phone's. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(+ div + input[role='switch']) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(+ input[role='switch']) {
        top: 5.5px;
        background-color: white !important;
        transform: translateX(5.5px) scale(1.35) !important;
      }
      div:has(+ input[role='switch']:checked) {
        transform: translateX(-5.5px) scale(1.35) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
