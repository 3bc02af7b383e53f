<!doctype html>
<html lang="mn">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Avdar</title>
    <link rel="icon" href="/logo.svg" type="image/svg+xml" />
    <!--head-->
  </head>
  <body>
    <div id="root">
      <p style="margin: 45vh auto; text-align: center; font-family: sans-serif">
        Compiling the website…
      </p>
    </div>
    <!-- In the head, it would block the message until Vite has compiled it. -->
    <link rel="stylesheet" href="/styles.css" />
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
