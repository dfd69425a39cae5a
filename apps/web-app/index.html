<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" />
    <title>Nurse Call</title>
  </head>
  <body>
    <div id="root">
      <!-- The app replaces this. It shows only if that has not happened in 3 s. -->
      <main id="unstarted" role="alert">
        <style>
          #unstarted {
            padding: 10vmin;
            font: bold max(1.5rem, 5vmin) / 1.3 sans-serif;
            animation: unseen 3s;
          }
          @keyframes unseen {
            from,
            to {
              visibility: hidden;
            }
          }
        </style>
        <h1>This screen is out of order</h1>
        <p>It cannot send or show calls. Use the call bell, or call out.</p>
      </main>
    </div>
    <script defer src="/restart.js"></script>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
