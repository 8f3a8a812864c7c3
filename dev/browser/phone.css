/* React Native for Web asks for "Segoe UI" outside Apple's systems. Inter is closer to a phone. */
@font-face {
  font-family: "Segoe UI";
  src: local("Inter-Regular"), local("Segoe UI");
}

@font-face {
  font-family: "Segoe UI";
  font-weight: 600;
  src: local("Inter-SemiBold"), local("Segoe UI Semibold");
}

@font-face {
  font-family: "Segoe UI";
  font-weight: 700;
  src: local("Inter-Bold"), local("Segoe UI Bold");
}

:root {
  --safe-area-top: 54px;
  --safe-area-bottom: 34px;
  color-scheme: light dark;
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", sans-serif;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --safe-area-top: 20px;
    --safe-area-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/* The safe area library measures env() through this element, and a page cannot set env(). */
body > div[style*="safe-area-inset-top"] {
  padding-top: var(--safe-area-top) !important;
  padding-bottom: var(--safe-area-bottom) !important;
}

/* A phone draws no scroll bar at rest and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

textarea:focus,
input:not([type="checkbox"]):focus {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  inset: 0 9% auto 11%;
  height: var(--safe-area-top);
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 15px;
  font-weight: 600;
}

.status-bar span {
  display: flex;
  gap: 5px;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* The browser has no StatusBar. The photo viewer, which alone has a pager, asks for a light one. */
body:has(.pager) :is(.status-bar, .status-bar *, .home-indicator) {
  color: #ffffff !important;
}

.date-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.pager {
  position: relative;
  flex: 1;
  overflow: clip;
  touch-action: none;
  user-select: none;
}

.pager-page {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: 100% / 100%;
}

[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}
