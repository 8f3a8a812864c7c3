.map,
.map > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  font: inherit;
}

.map.static,
.map [data-layer="location"] {
  pointer-events: none;
}

.map [data-layer="pin"] {
  z-index: 1;
}

.map [data-layer="location"],
.map [data-layer="selection"] {
  z-index: 2;
}

.map canvas {
  outline: none;
}

.map-pin {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 36px;
  height: 36px;
  padding: 0;
  border: 2px solid;
  border-radius: 50%;
  box-shadow: 0 1px 4px #00000059;
  font: inherit;
  font-size: 12px;
  font-weight: 700;
  cursor: pointer;
}

.map-pin.shrine.unvisited {
  width: 28px;
  height: 28px;
}

.map-pin.shrine[aria-pressed="true"] {
  width: 46px;
  height: 46px;
  box-shadow: 0 3px 10px #00000066;
}

.map-pin svg {
  width: 68%;
}

.map-label {
  position: absolute;
  top: calc(100% + 5px);
  width: max-content;
  max-width: 104px;
  font-size: 11px;
  font-weight: 600;
  line-height: 13px;
  pointer-events: none;
}

.map-label::after {
  content: attr(data-label);
}

.map-location {
  width: 16px;
  height: 16px;
  border: 2px solid white;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 14px color-mix(in srgb, currentColor 18%, transparent);
}
