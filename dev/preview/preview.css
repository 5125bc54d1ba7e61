:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* Phones draw no scrollbar tracks, and no outline around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--safe-area-insets, 0) !important;
}

.system-banner,
.system-picker {
  box-sizing: border-box;
  border: 0;
  background: light-dark(#fff, #2a3241);
  color: light-dark(#111827, #f3f5f8);
}

.system-banner {
  position: fixed;
  z-index: 10000;
  inset: 10px 0 auto;
  display: grid;
  width: min(380px, 100% - 20px);
  margin: auto;
  padding: 8px 12px;
  border-radius: 14px;
  font: 12px/16px Inter_400Regular;
  text-align: left;
  overflow-wrap: anywhere;
  box-shadow: 0 8px 32px #0004;
  cursor: pointer;
}

.system-banner strong {
  font-family: Inter_600SemiBold;
  font-weight: normal;
}

/* A tablet shows it in a corner, clear of the app's toasts. */
@media (width >= 700px) {
  .system-banner {
    inset: 6px auto auto 6px;
    width: auto;
    max-width: 280px;
  }
}

.system-picker label,
.system-picker button {
  font: 15px/20px Inter_600SemiBold;
}

.system-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  width: 320px;
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  box-shadow: 0 0 0 100vmax #0006;
}

.system-picker label {
  display: grid;
  grid-column: 1 / -1;
  gap: 12px;
}

.system-picker input,
.system-picker button {
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f1f3f6, #171c26);
  color: inherit;
}

.system-picker input {
  font: 17px Inter_400Regular;
}

.system-picker button[type='submit'] {
  background: light-dark(#111827, #f3f5f8);
  color: light-dark(#fff, #111827);
}

/* A phone's slider: a thin track and a round thumb, whose left border image is the filled part of the track. */
input[type='range'] {
  margin: 0;
  overflow: hidden;
  appearance: none;
  background: linear-gradient(light-dark(#e5e8ed, #3a4456)) center / 100% 4px no-repeat;
  cursor: pointer;
}

input[type='range']::-webkit-slider-thumb {
  width: 22px;
  height: 22px;
  appearance: none;
  border-radius: 50%;
  border-image: linear-gradient(#1f5eea) 0 0 0 1 / 9px 0 9px 100vw / 0 0 0 100vw;
  background: #fff;
  box-shadow:
    inset 0 0 0 1px #cfd5de,
    0 1px 3px #11182740;
}

.map-attribution {
  position: absolute;
  margin: 5px 10px;
  padding: 2px 6px;
  border-radius: 7px;
  background: light-dark(#fffffff0, #171c26f0);
  color: light-dark(#5b6575, #9ba5b5);
  font: 10px Inter_400Regular;
  pointer-events: none;
}

.marker-target {
  position: absolute;
  inset: 0;
  width: 100%;
  border: 0;
  background: none;
  cursor: pointer;
}

/* A marker's transform also changes while the camera moves, which must not be animated. */
.maplibregl-map:not(.is-moving) .is-animated {
  transition: transform 1s linear;
}
