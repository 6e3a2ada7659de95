<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pedalume</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
      }
      /* A phone draws neither a focus outline around a text input nor a permanent scrollbar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
    <script src="/canvaskit/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
