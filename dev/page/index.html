<!DOCTYPE html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>めぶくび</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="app.css" />
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <main>
      <h1 id="name">めぶくび</h1>
      <div id="app"></div>
    </main>
    <aside id="panel" lang="en"></aside>
    <script src="app.js"></script>
  </body>
</html>
