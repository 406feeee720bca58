.map-pin svg {
  transform-origin: bottom;
}

.map-pin[aria-pressed='true'] svg {
  scale: 1.3;
}

.map-pin[aria-pressed='true'] path {
  fill: #211a17;
}

/* Large enough for a thumb. */
.leaflet-container .leaflet-control-zoom.leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}
