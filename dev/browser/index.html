<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./frame.css" />
    <title>Spanwise</title>
  </head>
  <body>
    <!-- A frame gives the app a window of a phone's size, for its modals and its layout. -->
    <iframe id="frame" title="Phone" src="./phone.html"></iframe>
    <aside id="panel" aria-label="Preview controls"></aside>
  </body>
</html>
