<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Instep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/loader.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="loading" role="status">
      <h1>Instep</h1>
      <progress aria-label="Loading"></progress>
      <p id="loading-message">Building the preview. The first time takes about a minute.</p>
    </div>
  </body>
</html>
