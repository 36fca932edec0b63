<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>External display</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <style>
      body {
        background: #000;
      }
    </style>
    <style id="mirrored-stylesheet"></style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      setInterval(() => opener?.preview?.display.attach(window), 50);
    </script>
  </body>
</html>
