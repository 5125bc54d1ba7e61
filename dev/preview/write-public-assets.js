const fs = require('node:fs');
const path = require('node:path');
const { feature } = require('topojson-client');
const topology = require('../geodata/basemap.topo.json');

const OUTPUT_DIRECTORY = path.join(__dirname, 'public', 'generated');
const LIBRARY_FILES = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'sql.js/dist/sql-wasm-browser.wasm'];
const BASEMAP_LAYERS = ['roads', 'water', 'waterways', 'green', 'places'];

/** Writes the files that the preview loads by URL instead of from its bundle. */
function writePublicAssets() {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const file of LIBRARY_FILES) {
    fs.copyFileSync(require.resolve(file), path.join(OUTPUT_DIRECTORY, path.basename(file)));
  }
  for (const layer of BASEMAP_LAYERS) {
    const geoJson = feature(topology, topology.objects[layer]);
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${layer}.json`), JSON.stringify(geoJson));
  }
}

module.exports = { writePublicAssets };
