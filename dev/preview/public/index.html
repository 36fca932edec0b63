<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Adduce preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script defer src="/controls.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
