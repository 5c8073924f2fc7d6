// ECMAScript 5 and XMLHttpRequest only, for the browsers of old televisions.
/* eslint-disable no-var */
(function () {
  'use strict';

  var WORDS = {
    es: {
      prompt: 'Escribe el código de la sesión',
      hint: 'Está en el teléfono, en Más › Proyectar.',
      connect: 'Conectar',
      connected: 'Pantalla conectada',
      fullScreen: 'Pantalla completa',
      leave: 'Cambiar de código',
      reconnecting: 'Reconectando',
      wrongCode: 'Ese código no existe o ya venció.',
      tooManyTries: 'Demasiados intentos. Espera unos minutos.',
      unreachable: 'No hay conexión con el servidor. Inténtalo de nuevo.',
      ended: 'La sesión terminó.',
    },
    pt: {
      prompt: 'Digite o código da sessão',
      hint: 'Ele está no celular, em Mais › Projetar.',
      connect: 'Conectar',
      connected: 'Tela conectada',
      fullScreen: 'Tela cheia',
      leave: 'Trocar de código',
      reconnecting: 'Reconectando',
      wrongCode: 'Esse código não existe ou já expirou.',
      tooManyTries: 'Tentativas demais. Aguarde alguns minutos.',
      unreachable: 'Sem conexão com o servidor. Tente de novo.',
      ended: 'A sessão terminou.',
    },
  };
  var STORAGE_KEY = 'salterio.cast.1';
  /** Longer than the server holds a question. */
  var TIMEOUT_MS = 20000;
  var RETRY_MS = 1500;
  var CONTROLS_MS = 4000;

  var language = /^pt/i.test(navigator.language) ? 'pt' : 'es';
  var words = WORDS[language];
  /** `{token, view}` while the wall shows. */
  var session = orNull(function () {
    return JSON.parse(localStorage.getItem(STORAGE_KEY));
  });
  var controlsTimer;

  /** For what the page can do without: a television may have its storage turned off. */
  function orNull(attempt) {
    try {
      return attempt();
    } catch (error) {
      console.warn(error);
      return null;
    }
  }

  function element(id) {
    return document.getElementById(id);
  }

  function show(id, shown) {
    element(id).style.display = shown ? 'block' : 'none';
  }

  /** Answers with the server's JSON, or with `{}` for silence or a captive portal's page. */
  function post(path, body, onAnswer) {
    var request = new XMLHttpRequest();
    var timer = setTimeout(function () {
      request.abort();
    }, TIMEOUT_MS);
    request.onreadystatechange = function () {
      if (request.readyState !== 4) return;
      clearTimeout(timer);
      var answer = orNull(function () {
        return JSON.parse(request.responseText);
      });
      onAnswer(answer || {});
    };
    request.open('POST', path);
    request.setRequestHeader('Content-Type', 'application/json');
    request.send(JSON.stringify(body));
  }

  /** Gives `text` the largest size up to `largest` at which it fits its box, and centres it. */
  function fit(text, largest, whiteSpace) {
    var box = text.parentNode;
    var fits = 1;
    var tooLarge = Math.floor(largest) + 1;
    text.style.whiteSpace = whiteSpace;
    while (tooLarge - fits > 1) {
      var size = Math.floor((fits + tooLarge) / 2);
      text.style.fontSize = size + 'px';
      if (text.offsetHeight <= box.clientHeight && text.scrollWidth <= box.clientWidth) fits = size;
      else tooLarge = size;
    }
    text.style.fontSize = fits + 'px';
    text.style.top = (box.clientHeight - text.offsetHeight) / 2 + 'px';
    return fits;
  }

  function draw() {
    var unit = Math.min(window.innerHeight / 9, window.innerWidth / 12);
    document.body.style.fontSize = Math.max(16, unit / 3.2) + 'px';
    var view = session && session.view;
    show('entry', !view);
    show('wall', view);
    if (!view) return;

    var colors = view.colors;
    var wall = element('wall');
    var text = element('text');
    var caption = element('caption');
    wall.style.backgroundColor = colors.bottom;
    wall.style.backgroundImage = 'linear-gradient(' + colors.top + ',' + colors.bottom + ')';
    text.style.color = colors.text;
    text.textContent = view.text;
    caption.style.color = colors.caption;
    caption.textContent = view.caption;
    fit(caption, unit * 0.4, 'normal');
    // Lyrics wrap only when keeping their lines whole would make them too small.
    if (!view.keepLines || fit(text, unit, 'pre') < unit / 2) fit(text, unit, 'pre-wrap');
  }

  function keep(next) {
    session = next;
    draw();
    orNull(function () {
      localStorage.setItem(STORAGE_KEY, JSON.stringify(next));
    });
  }

  function askForCode(problem) {
    keep(null);
    element('problem').textContent = problem;
    element('code').focus();
  }

  function watch(token, after) {
    post('/cast/watch', { token: token, after: after }, function (answer) {
      if (!session || session.token !== token) return;
      if (answer.code === 'not-found') return askForCode(words.ended);
      show('dropped', !answer.colors);
      if (!answer.colors) return setTimeout(watch, RETRY_MS, token);
      watch(token, answer.seq);
      keep({ token: token, view: answer });
    });
  }

  function showControls() {
    element('wall').className = 'awake';
    clearTimeout(controlsTimer);
    controlsTimer = setTimeout(function () {
      element('wall').className = '';
    }, CONTROLS_MS);
  }

  function fillScreen() {
    var page = document.documentElement;
    var request = page.requestFullscreen || page.webkitRequestFullScreen;
    if (request) request.call(page);
    if (navigator.wakeLock) navigator.wakeLock.request('screen').then(null, console.warn);
  }

  element('entry').onsubmit = function (event) {
    event.preventDefault();
    post('/cast/join', { code: element('code').value }, function (answer) {
      var problems = { 'not-found': words.wrongCode, 'rate-limited': words.tooManyTries };
      if (!answer.token) return askForCode(problems[answer.code] || words.unreachable);
      element('code').value = '';
      watch(answer.token);
      showControls();
      keep({ token: answer.token });
    });
  };
  element('leave').onclick = function () {
    askForCode('');
  };
  element('fullScreen').onclick = element('wall').ondblclick = fillScreen;
  document.onmousemove = document.onkeydown = document.onclick = showControls;
  window.onresize = draw;

  document.documentElement.lang = language;
  for (var id in words) if (element(id)) element(id).textContent = words[id];
  element('dropped').setAttribute('aria-label', words.reconnecting);
  draw();
  if (session) watch(session.token);
  else element('code').focus();
})();
