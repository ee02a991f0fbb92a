<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Withal</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script src="/canvaskit.js"></script>
    <script src="/sql-wasm.js"></script>
    <script src="/libsodium.js"></script>
    <script src="/libsodium-wrappers.js"></script>
    <script src="/app.js"></script>
  </body>
</html>
