<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Whichbox</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #8b86a0;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 96vh);
        border: 0;
        border-radius: 32px;
        background: #1b1330;
      }
    </style>
  </head>
  <body>
    <iframe title="Whichbox at a phone’s size" allow="camera"></iframe>
    <script>
      document.querySelector('iframe').src = `/${location.search}`;
      history.replaceState(null, '', location.pathname);
    </script>
  </body>
</html>
