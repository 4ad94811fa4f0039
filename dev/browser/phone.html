<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Spanwise</title>
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
