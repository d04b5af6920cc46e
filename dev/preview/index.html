<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dryline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <!-- A frame of its own gives the app a phone's window size, for its sheets and layout. -->
    <iframe title="Dryline" src="./app.html"></iframe>
    <aside>
      <h1>Dev actions</h1>
      <div id="dev-actions"></div>
      <output id="dev-status"></output>
    </aside>
  </body>
</html>
