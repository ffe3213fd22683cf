html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #1c1c1c;
}

body {
  display: flex;
  flex-direction: column;
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/*
 * A phone moves a view without redrawing it. Chromium does so only for an element with a current
 * transform animation: with `will-change` alone it still rebuilds its layer list at every frame.
 * This animation is paused before its start, so the element keeps the transform that the app sets.
 */
[data-testid='timeline-tile'],
[data-testid='playhead'],
[data-testid='clip-drag-preview'] {
  animation: composited-transform 1s 1s paused;
}

@keyframes composited-transform {
  to {
    transform: none;
  }
}

/* The links between the pages appear only in a wide window with a mouse. */
body > nav {
  display: none;
  gap: 20px;
  justify-content: flex-end;
  padding: 6px 16px;
  background: #111;
  font-size: 12px;
}

body > nav a {
  color: #b8b8b8;
}

@media (min-width: 700px) and (hover: hover) and (pointer: fine) {
  body > nav {
    display: flex;
  }
}

#startup {
  max-width: 320px;
  margin: auto;
  padding: 24px;
  color: #b8b8b8;
  line-height: 1.5;
  text-align: center;
}

#startup h1 {
  margin: 16px 0 0;
  color: #f5f5f5;
  font-size: 24px;
  font-weight: 600;
}

#startup img {
  width: 112px;
}

@media (prefers-reduced-motion: no-preference) {
  #startup:not(.blocked) img {
    animation: rotate 6s linear infinite;
  }
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}
