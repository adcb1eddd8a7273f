<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Curashift</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/logo.svg" alt="Curashift" width="96" height="96" />
    </div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
