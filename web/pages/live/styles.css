@import '../../map/pageMap.css';
@import '../../photos/photoViewer.css';
@import './content.css';

.live {
  --collapsed-height: calc(
    var(--collapsed-content-height, 180px) + var(--space-sm) + env(safe-area-inset-bottom)
  );
  --map-bottom-inset: var(--collapsed-height);
  position: fixed;
  inset: 0;
  overflow: clip;
}

.live-map {
  position: relative;
  height: 100%;
}

.map-brand {
  position: absolute;
  display: flex;
  top: max(var(--space-lg), env(safe-area-inset-top));
  left: var(--space-lg);
  padding: var(--space-sm) var(--space-lg) var(--space-sm) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
}

.panel {
  --resting-offset: calc(100% - var(--collapsed-height));
  position: absolute;
  z-index: 1;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  max-height: calc(100% - 76px);
  border-radius: var(--radius-xl) var(--radius-xl) 0 0;
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  translate: 0
    max(0px, min(var(--resting-offset) + var(--drag-offset, 0px), 100% - var(--collapsed-height)));
  transition: translate 0.25s ease-out;
}

.panel.expanded {
  --resting-offset: 0px;
}

.panel.dragging {
  transition: none;
  user-select: none;
}

.panel::before,
.panel-brand,
.position-label {
  display: none;
}

/* The button reaches over the panel's top edge, to be large enough for a thumb. */
.panel-handle {
  flex: none;
  height: 44px;
  margin-top: -20px;
  padding-top: 20px;
  cursor: grab;
}

.panel-handle::before {
  content: '';
  display: block;
  width: 40px;
  height: 4px;
  margin: auto;
  border-radius: var(--radius-pill);
  background: var(--color-outline);
}

.panel-content {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: 0 var(--space-lg) calc(var(--space-lg) + env(safe-area-inset-bottom));
  overflow: hidden;
  outline-offset: -3px;
  overscroll-behavior: contain;
}

.expanded .panel-content {
  overflow-y: auto;
}

/* A touch here drags the card. Elsewhere in an expanded card it scrolls. */
.panel-handle,
.identity,
.panel:not(.expanded) .panel-content {
  touch-action: pinch-zoom;
}

/* Matches the media query in panel.ts. */
@media (min-width: 900px), (min-width: 640px) and (max-height: 500px) {
  .live {
    --map-bottom-inset: 0px;
    display: grid;
    grid-template: 100% / min(25rem, 48%) 1fr;
  }

  .panel {
    position: relative;
    max-height: none;
    border-radius: 0;
    translate: none;
  }

  .panel::before,
  .panel-brand {
    display: block;
  }

  .panel-handle,
  .map-brand {
    display: none;
  }

  .panel .panel-content {
    flex: 1;
    gap: 20px;
    padding: var(--space-xl);
    overflow-y: auto;
  }

  .panel:not(.expanded) .panel-content,
  .identity {
    touch-action: auto;
  }

  .summary-details h2 {
    margin-top: var(--space-md);
    padding-top: var(--space-lg);
    border-top: 1px solid var(--color-divider);
  }

  #photos,
  .panel-footer {
    order: 1;
  }

  .gallery > :first-child:nth-last-child(3n) {
    grid-area: span 2 / span 2;
  }

  .position-label {
    position: absolute;
    top: 50%;
    left: calc(100% + 16px);
    display: flex;
    gap: var(--space-xs);
    max-width: 10.25rem;
    padding: 6px var(--space-md);
    border-radius: var(--radius-pill);
    background: var(--map-marker);
    color: var(--map-on-marker);
    font: var(--font-label);
    white-space: nowrap;
    translate: 0 -50%;
  }

  .position-label > :first-child {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}
