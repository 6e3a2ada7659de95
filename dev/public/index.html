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
      /* react-native-web ignores thumbColor on a checked Switch and draws a thinner track than a phone does. */
      div:has(> input[role='switch']) {
        width: 48px !important;
        height: 28px !important;
      }
      div:has(> input[role='switch']) > div:nth-of-type(1) {
        height: 100%;
        border-radius: 14px !important;
      }
      div:has(> input[role='switch']) > div:nth-of-type(2) {
        margin: 4px 0 0 4px !important;
        background-color: #fff !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-of-type(2) {
        margin-left: -24px !important;
      }
    </style>
    <script src="/canvaskit/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
