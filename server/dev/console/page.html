<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Prijato development console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Prijato <span>development console</span></h1>
      <output id="status" role="status"></output>
      <button id="reset" class="secondary">Reset the demo data</button>
    </header>
    <main>
      <section>
        <h2>Latest sign-in code</h2>
        <p id="code" class="code"></p>
        <p id="code-recipient" class="hint"></p>
        <h2>Test logins</h2>
        <ul id="logins"></ul>
      </section>

      <section>
        <h2>Send a document</h2>
        <form id="send-sample">
          <label
            >Company
            <select name="receiver" data-options="peppolIds" required></select
          ></label>
          <button>Send a sample invoice</button>
        </form>
        <form id="send-file">
          <label>UBL file <input name="file" type="file" accept=".xml" required /></label>
          <button class="secondary">Send the file</button>
        </form>
      </section>

      <section>
        <h2>Bank</h2>
        <form id="credit">
          <label
            >Top-up
            <select name="variableSymbol" data-options="topUps" required></select
          ></label>
          <button>Credit the top-up</button>
        </form>
        <form id="balance">
          <label
            >Company
            <select name="companyId" data-options="companyIds" required></select
          ></label>
          <label>Balance in EUR <input name="euros" type="number" min="0" step="0.01" value="1.00" required /></label>
          <button class="secondary">Set the balance</button>
        </form>
      </section>

      <section>
        <h2>Tax portal</h2>
        <form id="participant">
          <label>DIČ <input name="dic" inputmode="numeric" required /></label>
          <label>Legal name <input name="legalName" required /></label>
          <label>Official email address <input name="companyEmail" type="email" required /></label>
          <button>Select Prijato</button>
        </form>
      </section>

      <section>
        <h2>Mail</h2>
        <ul id="emails"></ul>
      </section>

      <section>
        <h2>Pushes</h2>
        <form id="reminder">
          <label
            >Company
            <select name="companyId" data-options="companyIds" required></select
          ></label>
          <button class="secondary">Run the 08:00 reminder now</button>
        </form>
        <p class="hint">It sends a push only if an unpaid invoice is due today or tomorrow.</p>
        <ul id="pushes"></ul>
      </section>
    </main>
  </body>
</html>
