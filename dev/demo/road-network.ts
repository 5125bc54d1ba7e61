import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { around } from 'geokdbush';
import type { LineString } from 'geojson';
import KDBush from 'kdbush';
import createGraph, { type Graph, type Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const BASEMAP_PATH = path.join(import.meta.dirname, '../geodata/basemap.topo.json');
// A few nodes lie on one-way dead ends, so a route search tries the nearest nodes in turn.
const SNAP_CANDIDATE_COUNT = 8;
const MAIN_ROAD_CLASSES = ['trunk', 'primary', 'secondary'];
const SIDE_STREET_COST_FACTOR = 1.5;

type RoadProperties = { class: string; oneway?: number; private?: number };
type RoadGraph = Graph<Coordinates, { cost: number }>;

export interface RoadNetwork {
  /** The street route between two points, including both. A straight line where no street connects them. */
  getRoute(from: Coordinates, to: Coordinates): Coordinates[];
}

function addRoad(graph: RoadGraph, geometry: LineString, properties: RoadProperties): void {
  const costFactor = MAIN_ROAD_CLASSES.includes(properties.class) ? 1 : SIDE_STREET_COST_FACTOR;
  let previous: Node<Coordinates> | undefined;
  for (const [lng = 0, lat = 0] of geometry.coordinates) {
    // Junctions share exact coordinates.
    const current = graph.addNode(`${lat},${lng}`, { lat, lng });
    if (previous) {
      const link = { cost: getDistanceM(previous.data, current.data) * costFactor };
      graph.addLink(previous.id, current.id, link);
      if (!properties.oneway) graph.addLink(current.id, previous.id, link);
    }
    previous = current;
  }
}

async function readRoadGraph(): Promise<RoadGraph> {
  const topology: Topology<{ roads: GeometryCollection<RoadProperties> }> = JSON.parse(
    await readFile(BASEMAP_PATH, 'utf8'),
  );
  const graph: RoadGraph = createGraph();
  for (const { geometry, properties } of feature(topology, topology.objects.roads).features) {
    if (geometry.type === 'LineString' && !properties.private) addRoad(graph, geometry, properties);
  }
  return graph;
}

export async function loadRoadNetwork(): Promise<RoadNetwork> {
  const graph = await readRoadGraph();
  const nodes: Node<Coordinates>[] = [];
  graph.forEachNode((node) => void nodes.push(node));
  const nodeIndex = new KDBush(nodes.length);
  for (const { data } of nodes) nodeIndex.add(data.lng, data.lat);
  nodeIndex.finish();

  const pathFinder = aStar(graph, {
    oriented: true,
    distance: (_from, _to, link) => link.data.cost,
    heuristic: (from, to) => getDistanceM(from.data, to.data),
  });

  function listNearestNodes({ lat, lng }: Coordinates): Node<Coordinates>[] {
    return around(nodeIndex, lng, lat, SNAP_CANDIDATE_COUNT).flatMap((index) => nodes[index] ?? []);
  }

  return {
    getRoute(from, to) {
      for (const endNode of listNearestNodes(to)) {
        for (const startNode of listNearestNodes(from)) {
          // The path finder lists the nodes from end to start.
          const routeNodes = pathFinder.find(startNode.id, endNode.id).toReversed();
          if (routeNodes.length > 0) return [from, ...routeNodes.map((node) => node.data), to];
        }
      }
      return [from, to];
    },
  };
}
