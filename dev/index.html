<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fairday preview</title>
    <link rel="stylesheet" href="./preview.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"></main>
    <aside>
      <strong>Fairday preview</strong>
      <p>
        The phone app in a browser, with stand-ins for the device. Each link has its own database.
      </p>
      <p>Drop a backup file on this page to open it with the app.</p>
      <nav>
        <a href="/">Your own data</a>
        <a href="/?sample=en">English sample</a>
        <a href="/?sample=ja">Japanese sample</a>
        <a href="/?sample=zh">Chinese sample</a>
        <a href="/?sample=en&players=144">144-player sample</a>
      </nav>
    </aside>
    <dialog id="device-dialog" data-testid="device-dialog">
      <h2></h2>
      <div></div>
      <form method="dialog"><button>Close stand-in</button></form>
    </dialog>
    <script type="module" src="./index.js"></script>
  </body>
</html>
