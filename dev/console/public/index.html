<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Koban dev console</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <iframe id="preview" title="Koban" allow="clipboard-read; clipboard-write"></iframe>

    <main>
      <header class="row">
        <img src="/logo.svg" alt="" height="34" />
        <h1 class="grow">Koban dev console</h1>
        <span id="mining-status" class="badge"></span>
        <button id="mining-toggle">Pause mining</button>
      </header>

      <div class="cards">
        <section class="card">
          <h2>Faucet</h2>
          <input
            id="fund-address"
            aria-label="Wallet address"
            placeholder="Create a wallet in the app, or paste an address"
            spellcheck="false"
          />
          <button id="fund-portfolio" class="primary">Fund wallet</button>
          <p class="secondary">Sends ether and four tokens. Or add one token:</p>
          <form id="fund-form" class="row">
            <input id="fund-amount" class="grow" aria-label="Amount" value="1" pattern="\d+(\.\d+)?" required />
            <select id="fund-symbol" aria-label="Token to add"></select>
            <button>Add</button>
          </form>
        </section>

        <section class="card">
          <h2>Market</h2>
          <div class="row">
            <img id="price-logo" class="token-logo" alt="" />
            <span id="current-price" class="figure grow truncated"></span>
            <select id="price-symbol" aria-label="Token to move"></select>
          </div>
          <form id="price-form" class="row">
            <input
              id="price-input"
              class="grow"
              aria-label="New price in USD"
              placeholder="New price in USD"
              pattern="\d+(\.\d+)?"
              required
            />
            <button>Set and hold</button>
          </form>
          <div id="price-steps" class="row"></div>
          <div id="held-prices" class="stack" hidden></div>
        </section>

        <section class="card">
          <h2>Inbox</h2>
          <div
            id="inbox"
            class="stack"
            data-empty-text="Sign in from Profile with any email address. The code arrives here."
          ></div>
        </section>

        <section class="card">
          <div class="row spread">
            <h2>Codes to redeem</h2>
            <button id="renew-codes" class="link">New codes</button>
          </div>
          <div id="codes" class="stack" data-empty-text="No codes yet."></div>
        </section>

        <section class="card">
          <div class="row spread">
            <h2>Wallets to import</h2>
            <a id="keystore-download" class="link" download="sample-keystore.json">Download JSON file</a>
          </div>
          <div id="import-samples" class="stack"></div>
        </section>

        <section class="card">
          <div class="row spread">
            <h2>Phone</h2>
            <button id="erase-app" class="link">Erase app data</button>
          </div>
          <div class="row">
            <img id="payment-qr" alt="QR code that requests 0.01 ETH" />
            <div class="stack grow">
              <p class="secondary">A request for 0.01 ETH. Open the app's scanner first.</p>
              <button id="scan-qr">Show to the camera</button>
            </div>
          </div>
          <label class="row spread">Airplane mode <input id="airplane-mode" type="checkbox" /></label>
          <label class="row spread">Face ID enrolled <input id="biometrics" type="checkbox" /></label>
        </section>
      </div>

      <section class="card">
        <h2>Transactions</h2>
        <div
          id="transactions"
          class="stack"
          data-empty-text="Transfers, swaps, fills and payouts appear here once they are mined."
        ></div>
      </section>
    </main>

    <div id="toast" role="status"></div>
  </body>
</html>
