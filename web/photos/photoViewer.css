.viewer {
  grid-template-rows: minmax(0, 1fr) auto;
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
  border: 0;
  background: black;
  color: var(--media-on-scrim);
}

.viewer[open] {
  display: grid;
}

.viewer .icon-button {
  background: var(--map-marker);
}

.viewer > .icon-button {
  position: absolute;
  top: max(var(--space-lg), env(safe-area-inset-top));
  right: var(--space-lg);
}

.viewer-frame {
  display: flex;
  align-items: center;
  justify-content: center;
  text-align: center;
  touch-action: pinch-zoom;
}

.viewer-frame img {
  max-width: 100%;
  max-height: 100%;
  animation: photo-fade-in 0.2s ease-out;
}

.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  padding: var(--space-lg);
}

.viewer-bar p {
  display: grid;
  flex: 0 1 11rem;
  font: var(--font-secondary);
  text-align: center;
}

@keyframes photo-fade-in {
  from {
    opacity: 0;
  }
}
