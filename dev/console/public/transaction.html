<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Transaction on the local chain</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/base.css" />
    <style>
      main {
        display: grid;
        gap: 12px;
        max-width: 640px;
        margin: auto;
        padding: 16px;
        overflow-wrap: anywhere;
      }
    </style>
    <script type="module" src="/transaction.js"></script>
  </head>
  <body>
    <main>
      <header class="row spread">
        <div>
          <p class="secondary">Local chain</p>
          <h1>Transaction</h1>
        </div>
        <span id="status"></span>
      </header>
      <p id="toast" role="status"></p>
      <section id="transfers" class="card" aria-label="Token transfers" hidden></section>
      <dl id="fields" class="card"></dl>
    </main>
  </body>
</html>
