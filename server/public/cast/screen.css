/* For old television browsers: no flexbox, variables or viewport units. The script sets the em. */
html,
body {
  height: 100%;
  margin: 0;
  background: #04122b;
  color: #fff;
  font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
  text-align: center;
}

input,
button {
  border: 0;
  font: inherit;
  font-weight: bold;
}

input:focus,
button:focus {
  outline: 3px solid #b5d9ff;
  outline-offset: 3px;
}

button {
  padding: 0.7em 1.6em;
  border-radius: 2em;
  background: #3aa6ff;
  color: #04122b;
  cursor: pointer;
}

#entry {
  padding: 4em 1em 1em;
}

.brand {
  color: #3aa6ff;
  font-weight: bold;
  letter-spacing: 0.2em;
  text-transform: uppercase;
}

#hint {
  color: #b5d9ff;
}

#code {
  display: block;
  width: 7em;
  margin: 0.6em auto 0.5em;
  padding: 0.25em 0;
  border-radius: 0.3em;
  background: #12305a;
  color: #fff;
  font-size: 2.6em;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}

#problem {
  color: #ffa8a3;
}

#wall,
#wall div {
  position: absolute;
}

#wall {
  display: none;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  overflow: hidden;
  cursor: none;
}

/* Televisions crop about 5% at each edge. */
#frame {
  top: 7%;
  left: 6%;
  width: 88%;
  height: 77%;
}

#foot {
  top: 86%;
  left: 6%;
  width: 88%;
  height: 8%;
}

#text,
#caption {
  width: 100%;
  line-height: 1.25;
  word-wrap: break-word;
}

#text {
  font-weight: bold;
}

#dropped {
  display: none;
  right: 3%;
  bottom: 4%;
  width: 0.5em;
  height: 0.5em;
  border-radius: 0.5em;
  background: #f0b429;
}

#controls {
  display: none;
  top: 0;
  left: 0;
  width: 100%;
  padding: 1.2em 0 0.8em;
  background: #04122b;
  color: #fff;
  font-size: 0.75em;
}

#controls button {
  margin: 0.3em 0 0.3em 1em;
}

#wall.awake {
  cursor: auto;
}

#wall.awake #controls {
  display: block;
}
