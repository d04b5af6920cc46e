<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dryline</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
      }
      input {
        outline: none;
      }
      #root {
        display: flex;
        height: 100vh;
        overflow: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
