<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Instep</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="system-bars" aria-hidden="true">
      <div class="status-bar">
        <svg width="34" height="14"><text y="12" fill="#fff">9:41</text></svg>
        <svg width="70" height="14" fill="#fff">
          <path d="M0 9h3v4H0zm5-2h3v6H5zm5-3h3v9h-3zm5-3h3v12h-3z" />
          <path d="M32 13 24 4a12 12 0 0 1 16 0z" />
          <rect x="46" y="2" width="21" height="11" rx="3" />
          <rect x="68" y="5.5" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      <div class="home-indicator"></div>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
