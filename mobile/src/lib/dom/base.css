/* React Native's defaults. Inside :where() they give way to any class, whichever style sheet comes first. */
:where(.view) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.text) {
  position: relative;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.text > .text) {
  white-space: inherit;
}

:where(.one-line, .some-lines) {
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.some-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}
