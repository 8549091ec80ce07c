<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sijil preview</title>
    <link rel="stylesheet" href="./controlPage.css" />
  </head>
  <body>
    <iframe src="./app.html" title="Sijil" width="390" height="844"></iframe>
    <main>
      <h1>Sijil preview</h1>
      <p>
        The app runs on a simulated phone, whose data stays in this browser.
      </p>

      <h2>Data</h2>
      <button data-action="loadSample">Load sample household</button>
      <button data-action="resetPreview">Reset to fresh install</button>

      <h2>Store</h2>
      <label
        >Entitlement
        <select name="entitlement" data-setter="setEntitlement">
          <option>free</option>
          <option>pro</option>
          <option>lapsed</option>
        </select>
      </label>
      <label
        >Connection
        <select name="connection" data-setter="setConnection">
          <option>online</option>
          <option>offline</option>
          <option>slow</option>
        </select>
      </label>
      <label
        >Purchase outcome
        <select name="purchaseOutcome" data-setter="setPurchaseOutcome">
          <option>success</option>
          <option>refused</option>
          <option>cancelled</option>
          <option>pending</option>
          <option>timeout</option>
        </select>
      </label>
      <button data-action="completePurchase">Complete pending purchase</button>

      <h2>Phone</h2>
      <label
        >Today <input type="date" name="today" data-setter="setToday"
      /></label>
      <label
        >System language
        <select name="systemLocale" data-setter="setSystemLocale">
          <option value="en-AE">English</option>
          <option value="ar-AE">Arabic</option>
          <option value="ja-JP">Japanese</option>
          <option value="fr-FR">French (unsupported)</option>
        </select>
      </label>
      <label
        >Notification permission
        <select
          name="notificationPermission"
          data-setter="setNotificationPermission">
          <option>undetermined</option>
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      <label
        >Disk full
        <input type="checkbox" name="isDiskFull" data-setter="setDiskFull"
      /></label>

      <h2>Reminders</h2>
      <div id="reminders"></div>
    </main>
    <script type="module" src="./controlPage.js"></script>
  </body>
</html>
