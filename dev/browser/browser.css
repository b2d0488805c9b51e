/* Where the web differs from a phone. */

body {
  background: var(--background);
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

textarea {
  resize: none;
}

/* An iframe has no safe area, so the element that measures it is given the frame's. */
[data-framed] body > [style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

:is(input, textarea):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}
