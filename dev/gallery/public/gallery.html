<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lineset screen gallery</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/gallery.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <script src="/dev/gallery/index.bundle"></script>
  </body>
</html>
