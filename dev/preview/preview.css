/* A phone keeps a covered screen laid out. In a browser the navigators collapse it, which would
   lose the scroll offset of its list. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
  pointer-events: none;
}
