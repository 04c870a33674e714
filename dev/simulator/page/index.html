<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gwiji simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <h1>Gwiji <span>simulator</span></h1>
      <label
        >Expert
        <select id="expert" data-option-source="Expert"></select
      ></label>
      <nav id="section-links" aria-label="Sections"></nav>
    </header>
    <main id="sections"></main>
    <aside>
      <h2>Sent codes and messages</h2>
      <ol id="messages" data-empty-text="Request a code in the app and it appears here."></ol>
      <h2>Transfers of this expert</h2>
      <ol id="transfers" data-empty-text="The payment service has received none."></ol>
    </aside>
  </body>
</html>
