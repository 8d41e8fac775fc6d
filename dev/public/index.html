<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Filbert</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
