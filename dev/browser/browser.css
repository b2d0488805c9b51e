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

/* A sheet's footer reads the safe area for itself. */
[data-framed] [role='dialog'] [style*='safe-area-inset-bottom'] {
  padding-bottom: 24px !important;
}

/* Hidden overflow can still be scrolled by focus, which would lift a sheet off the bottom edge. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}

:is(input, textarea):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

.border-danger:focus-visible {
  outline-color: var(--danger);
}

/* A phone detaches the tabs that are out of view. Here they would lie under the open one. */
[style*='z-index: -1'] main {
  content-visibility: hidden;
}

/* Inherited only on the web, where each change of tab would restyle both pages. */
main {
  pointer-events: auto;
}

/* The toasts' full-screen layer asks for this by a class that Tailwind doesn't have. */
.pointer-events-box-none {
  pointer-events: none;
}
