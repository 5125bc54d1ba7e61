import type { DriverPosition } from '@fleet/contract/realtime';
import type { Coordinates } from '@fleet/domain/geo';
import Supercluster from 'supercluster';
import type { MapViewport } from '../../platform/map';

/** Leaves room for a scene's own stops and drivers within 300 mounted markers. */
const MAX_CLUSTER_COUNT = 200;

/** In a small fleet only pins that cover each other's initials are merged. In a large one that would leave no map visible. */
const LARGE_FLEET_SIZE = 60;
const SMALL_FLEET_RADIUS = 26;
const LARGE_FLEET_RADIUS = 56;
const RADIUS_GROWTH_FACTOR = 1.5;

/** Markers this far outside the viewport, as a fraction of its size, are mounted before a pan reveals them. */
const OVERSCAN_FRACTION = 0.15;

/** One marker: a single driver, or several that are close together on screen. */
interface FleetCluster {
  coordinates: Coordinates;
  /** Sorted, so that the first id still identifies the marker after reclustering. */
  driverIds: string[];
}

function getOverscannedBox({ bounds: { west, south, east, north } }: MapViewport): [number, number, number, number] {
  // `east` is less than `west` in a viewport that crosses the antimeridian.
  const lngMargin = (east < west ? east - west + 360 : east - west) * OVERSCAN_FRACTION;
  const latMargin = (north - south) * OVERSCAN_FRACTION;
  return [west - lngMargin, south - latMargin, east + lngMargin, north + latMargin];
}

function clusterWithRadius(positions: DriverPosition[], viewport: MapViewport, radius: number): FleetCluster[] {
  // Supercluster indexes whole zoom levels. One level is enough, with the radius scaled to the fractional zoom.
  const zoom = Math.max(0, Math.floor(viewport.zoom));
  const index = new Supercluster<{ driverId: string }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: radius * 2 ** (zoom - viewport.zoom),
  }).load(
    positions.map(({ driverId, lat, lng }) => ({
      type: 'Feature',
      properties: { driverId },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );

  return index.getClusters(getOverscannedBox(viewport), zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const driverIds =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.driverId)
        : [properties.driverId];
    return { coordinates: { lat, lng }, driverIds: driverIds.sort() };
  });
}

/** Groups the drivers in and around `viewport` into at most `MAX_CLUSTER_COUNT` markers. */
export function clusterFleet(positions: DriverPosition[], viewport: MapViewport): FleetCluster[] {
  let radius = positions.length < LARGE_FLEET_SIZE ? SMALL_FLEET_RADIUS : LARGE_FLEET_RADIUS;
  let clusters = clusterWithRadius(positions, viewport, radius);
  while (clusters.length > MAX_CLUSTER_COUNT) {
    radius *= RADIUS_GROWTH_FACTOR;
    clusters = clusterWithRadius(positions, viewport, radius);
  }
  return clusters;
}
