const fs = require('node:fs');
const path = require('node:path');
const { feature } = require('topojson-client');
const world = require('world-atlas/countries-110m.json');
const city = require('../geodata/basemap.topo.json');

const LIBRARY_FILES = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'sql.js/dist/sql-wasm-browser.wasm'];
const CITY_LAYERS = ['roads', 'water', 'waterways', 'green', 'places'];

function isMappable(country) {
  return country.properties.name !== 'Antarctica';
}

/** world-atlas lets a ring jump across the antimeridian, which a planar renderer draws as a band around the world. */
function unwrapLongitudes(country) {
  const { type, coordinates } = country.geometry;
  for (const ring of type === 'Polygon' ? coordinates : coordinates.flat()) {
    for (let index = 1; index < ring.length; index++) {
      ring[index][0] -= 360 * Math.round((ring[index][0] - ring[index - 1][0]) / 360);
    }
  }
  return country;
}

/** Writes the files that the preview loads by URL instead of from its bundle. */
function writePublicAssets(outputDirectory) {
  function writeGeoJson(name, geoJson) {
    fs.writeFileSync(path.join(outputDirectory, `${name}.json`), JSON.stringify(geoJson));
  }

  fs.mkdirSync(outputDirectory, { recursive: true });
  for (const file of LIBRARY_FILES) {
    fs.copyFileSync(require.resolve(file), path.join(outputDirectory, path.basename(file)));
  }
  for (const layer of CITY_LAYERS) writeGeoJson(layer, feature(city, city.objects[layer]));

  const countries = feature(world, world.objects.countries);
  writeGeoJson('countries', { ...countries, features: countries.features.filter(isMappable).map(unwrapLongitudes) });
}

module.exports = { writePublicAssets };
