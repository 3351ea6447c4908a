html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* A React Native view does not shrink by default, and an SVG element does. */
svg {
  flex-shrink: 0;
}
