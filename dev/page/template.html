<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Overpulse</title>
  <link rel="icon" href="/mark.svg" />
  <link rel="stylesheet" href="/page.css" />
  <nav>
    <a href="/">App</a>
    <a href="/host.html">Plug-in in a simulated host</a>
  </nav>
  <div id="root">
    <main id="startup">
      <img src="/mark.svg" alt="" />
      <h1>Overpulse</h1>
      <p role="status">Loading… The first start takes about a minute.</p>
    </main>
  </div>
  <!-- SCRIPTS -->
  <!-- The optional body tags stay omitted: Expo adds the phone's entry before a closing one. -->
</html>
