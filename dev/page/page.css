@font-face {
  font-family: RoundedMplus1c-Medium;
  src: url(fonts/RoundedMplus1c-Medium.ttf);
}
@font-face {
  font-family: RoundedMplus1c-Bold;
  src: url(fonts/RoundedMplus1c-Bold.ttf);
}

html,
body,
main,
#app {
  height: 100%;
}
html {
  background: var(--page-top);
  color: var(--ink);
  color-scheme: light dark;
}
#app {
  display: flex;
  overflow: hidden;
}
#app * {
  scrollbar-width: none;
}
#name {
  position: absolute;
  clip-path: inset(50%);
}
#panel {
  display: none;
}

/* Native views all stack in source order. An unpositioned SVG would not. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* Native text is never wider than its room, however long a word is. */
[dir='auto'] {
  min-width: 0;
  max-width: 100%;
}

/* html2canvas finds the text baseline with an inline image. */
img {
  display: inline-block;
}

@media (min-width: 760px) {
  html {
    background: var(--inset);
  }

  /* The transform keeps dialogs, which are fixed, inside the frame. */
  body:not(.gallery) {
    position: fixed;
    top: 50%;
    left: 50%;
    width: 390px;
    height: min(844px, 100% - 48px);
    transform: translate(-366px, -50%);
    border-radius: 36px;
    box-shadow: 0 0 0 10px #15181f;
  }
  body:not(.gallery) #app,
  body > div > div {
    overflow: hidden;
    border-radius: 36px;
    clip-path: inset(0 round 36px);
  }
  body:not(.gallery) #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 36px);
    display: block;
    width: 310px;
    overflow-y: auto;
    font-size: 13px;
  }
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-top: 10px;
}
#panel legend,
.gallery h2 {
  font-weight: bold;
}
#panel button,
#panel select {
  padding: 4px 10px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--card);
}
#panel a {
  color: var(--leaf);
  text-decoration: underline;
}
#panel .widget {
  display: flex;
  align-items: end;
  gap: 12px;
}
#panel .widget figure {
  display: grid;
  justify-items: center;
  margin: 0;
}
#panel .widget figure > div {
  overflow: hidden;
  border-radius: 12px;
}
#panel .widget button {
  position: relative;
  overflow: hidden;
  padding: 0;
  border-radius: 20px;
}
#panel .widget span {
  position: absolute;
  inset: auto 14px 6px;
  border-radius: 12px;
  background: #fff;
  color: #111827;
  font-family: RoundedMplus1c-Bold;
}

.gallery #app {
  display: block;
  height: auto;
  padding: 16px;
  font-family: RoundedMplus1c-Medium;
}
.gallery section > div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0 24px;
}
.gallery figure {
  padding: 6px;
  border-radius: 12px;
  background: var(--water-tint);
  font-size: 13px;
  text-align: center;
}
.gallery figure div {
  display: flex;
  justify-content: center;
}
