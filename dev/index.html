<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Headsum</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root"></main>
    <div id="announcer" aria-live="polite"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
