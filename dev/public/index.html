<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sanpoint preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0f0f0f;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
