@import './fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A phone this narrow has a home button and no notch. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

input,
textarea {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads those values from
 * the padding of a hidden element, so the simulated insets are set on that element.
 */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 7%;
  font: 14px Poppins-SemiBold;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #8a90a6;
}
