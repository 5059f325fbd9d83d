@import '@fontsource/source-serif-4/latin-500.css';

/* The page behind the app, in the theme's paper and accent, so that nothing flashes while it loads. */
:root {
  --paper: #faf6ec;
  --focus: #4a5a1e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --paper: #1b1c16;
    --focus: #c3d18a;
  }
}
html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: hidden;
  background: var(--paper);
  /* No paragraph ends on a line of one short word. */
  text-wrap-style: pretty;
}
#root {
  display: flex;
}
input {
  text-overflow: ellipsis;
}
#not-loaded {
  display: none;
}
/* The elements of ui/elements.web.ts start as React Native's do. `:where` lets any of the app's styles win. */
:where(.view, .text) {
  position: relative;
  flex-shrink: 0;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  list-style: none;
}
:where(.view) {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  align-content: flex-start;
  z-index: 0;
}
:where(.text) {
  display: inline;
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
/* A paragraph runs in the direction of its own script. */
.text:not(.text *) {
  unicode-bidi: plaintext;
}
.pressable:not([aria-disabled='true']) {
  cursor: pointer;
  touch-action: manipulation;
}
/* A covered screen is neither drawn nor reachable, and is laid out already when the person comes back to it. */
main {
  contain: strict;
}
[aria-hidden='true'] main {
  content-visibility: hidden;
}
body :focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}
#root h1:focus-visible {
  outline: none;
}
@media (hover: hover) {
  .pressable:not([aria-disabled='true']):hover {
    opacity: 0.92;
  }
}
.pressable:not([aria-disabled='true']):active {
  opacity: 0.6;
}
/* On paper the open screen runs on over the pages, where on a display it scrolls beside the navigation. */
@media print {
  html,
  body,
  #root,
  #root div:has(main),
  #root main,
  #root main > div {
    display: block;
    position: static;
    height: auto;
    overflow: visible;
    contain: none;
    print-color-adjust: exact;
  }
  #root nav,
  #root div[aria-hidden='true']:has(main) {
    display: none;
  }
  #root main div:has(> [role='slider']) {
    break-inside: avoid;
  }
}
