<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Adduce</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <script defer src="/app.js"></script>
  </head>
  <body>
    <div id="root">
      <p class="waiting">The preview runs in one tab at a time.</p>
    </div>
  </body>
</html>
