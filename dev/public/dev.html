<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lineset preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev.css" />
  </head>
  <body>
    <main class="phone"><iframe src="/app.html" title="Lineset"></iframe></main>
    <aside>
      <h1>Lineset preview</h1>
      <div id="controls"><p>Bundling the app. The first load can take a minute.</p></div>
    </aside>
  </body>
</html>
