@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  user-select: none;
}

/* A phone shows neither scroll bars at rest nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multi-line input grows with its text, and paints over the views before it. */
textarea {
  field-sizing: content;
  position: relative;
}

/* Under display: none, FlashList measures every row as 0 px and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone swaps left and right text alignment in a right-to-left layout, except in inputs. */
[dir='rtl'] [style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}

[dir='rtl'] [style*='text-align: right']:not(input, textarea) {
  text-align: left !important;
}

/* Focusing a field of a sheet that is still sliding in would scroll the sheet's container. */
[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* The slider's web version applies `inverted` to touches, but not to what it draws. */
[dir='rtl'] [role='slider'] {
  direction: rtl;
}
