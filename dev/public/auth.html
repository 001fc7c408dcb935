<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signing in</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <!-- The preview's redirect URI. The dev entry passes the code to the window that opened it. -->
    <p>Returning to Lineset…</p>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
