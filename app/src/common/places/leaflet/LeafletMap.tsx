import 'leaflet/dist/leaflet.css';
import type { ServiceInfo } from '@butcher/core/contract/service';
import { mapText } from '@butcher/core/locales/common/map';
import escapeHtml from 'escape-html';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useText } from '../../../device/language';
import { boundsAround, type MapProps, type Pin } from '../map-model';
import { isActivation, originMarker, PIN_SIZE, pinMarker, STYLE_SHEET } from './markers';

type LeafletMapProps = MapProps & { tiles: ServiceInfo['mapTiles'] };

/** Adds a part to the map, and gives an effect the way to take it off. */
function show(map: Leaflet.Map, part: Leaflet.Layer | Leaflet.Control): () => void {
  part.addTo(map);
  return () => void part.remove();
}

function PinLayer({
  map,
  pin: { id, label, lat, lng },
  chosenId,
  onChoose,
}: Pick<MapProps, 'chosenId' | 'onChoose'> & { map: Leaflet.Map; pin: Pin }): null {
  const marker = useRef<Leaflet.Marker>(null);
  const choose = useEffectEvent(() => onChoose?.(id));
  const canBeChosen = onChoose !== undefined;
  useEffect(() => {
    marker.current = pinMarker({ id, label, lat, lng }, canBeChosen ? () => choose() : undefined);
    return show(map, marker.current);
  }, [map, id, label, lat, lng, canBeChosen]);
  // The marker is changed in place, so that it keeps the keyboard's focus.
  useEffect(() => {
    if (!canBeChosen) return;
    marker.current?.setZIndexOffset(id === chosenId ? 1000 : 0);
    marker.current?.getElement()?.setAttribute('aria-pressed', String(id === chosenId));
  });
  return null;
}

function Layers(props: LeafletMapProps & { map: Leaflet.Map }): ReactNode {
  const { map, tiles, pins, focus, origin, chosenId, onChoose, onPlace } = props;
  const say = useText(mapText);
  const { south, north, west, east } = boundsAround(focus);

  useEffect(() => {
    map.fitBounds(Leaflet.latLngBounds([south, west], [north, east]), {
      animate: false,
      paddingTopLeft: [0, PIN_SIZE],
    });
  }, [map, south, north, west, east]);

  useEffect(() => {
    // Tile servers ask who is calling, and the page's own policy would not say.
    const options = { attribution: escapeHtml(tiles.attribution), referrerPolicy: 'origin' } as const;
    return show(map, Leaflet.tileLayer(tiles.url, options));
  }, [map, tiles]);

  useEffect(
    () =>
      show(
        map,
        Leaflet.control.zoom({ position: 'topright', zoomInTitle: say.zoomIn, zoomOutTitle: say.zoomOut }),
      ),
    [map, say],
  );

  useEffect(() => origin && show(map, originMarker(origin)), [map, origin]);

  const place = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => onPlace?.({ lat, lng }));
  useEffect(() => {
    const listeners: Leaflet.LeafletEventHandlerFnMap = {
      click: ({ latlng }) => place(latlng.wrap()),
      // By keyboard: the arrows move the map, and Enter places the pin in its middle.
      keypress: (event) => {
        if (isActivation(event) && event.originalEvent.target === map.getContainer())
          place(map.getCenter().wrap());
      },
    };
    map.on(listeners);
    return () => void map.off(listeners);
  }, [map]);

  return pins.map((pin) => (
    <PinLayer key={pin.id} map={map} pin={pin} chosenId={chosenId} onChoose={onChoose} />
  ));
}

export function LeafletMap(props: LeafletMapProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();
  useEffect(() => {
    const element = container.current;
    if (!element) return undefined;
    const created = Leaflet.map(element, { zoomControl: false, zoomSnap: 0.5, minZoom: 4 });
    created.attributionControl.setPrefix(false);
    // A screen that another covers has no size, and should come back as it was left.
    const resizing = new ResizeObserver(() => element.clientHeight > 0 && created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
      setMap(undefined);
    };
  }, []);

  return (
    <>
      <style>{STYLE_SHEET}</style>
      <div ref={container} role="region" aria-label={props.label} style={{ flex: 1, zIndex: 0 }} />
      {map && <Layers {...props} map={map} />}
    </>
  );
}
