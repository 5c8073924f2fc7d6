<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salterio</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/cast/screen.css" />
  </head>
  <body>
    <div role="main">
      <form id="entry">
        <p class="brand">Salterio</p>
        <h1><label id="prompt" for="code"></label></h1>
        <p id="hint"></p>
        <input
          id="code"
          maxlength="12"
          autocomplete="off"
          autocapitalize="characters"
          spellcheck="false" />
        <button id="connect"></button>
        <p id="problem" role="alert"></p>
      </form>
      <div id="wall">
        <div id="frame"><div id="text" aria-live="polite"></div></div>
        <div id="foot"><div id="caption"></div></div>
        <div id="dropped" role="img"></div>
        <div id="controls">
          <span id="connected"></span>
          <button id="fullScreen"></button>
          <button id="leave"></button>
        </div>
      </div>
    </div>
    <script src="/cast/screen.js"></script>
  </body>
</html>
