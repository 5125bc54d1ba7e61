import moment from 'moment-timezone';
import fullData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import 'moment-timezone/moment-timezone-utils.js';

const START_YEAR = 2010;
const END_YEAR = 2060;

/** The library's data runs from the 1800s to 2499, which adds 0.7 MB to each phone bundle. */
export function createTimeZoneModule(): string {
  // `calendar.ts` may have loaded the previous output over the library's data.
  moment.tz.load(fullData);
  const unpackedZones = moment.tz.names().flatMap((name) => moment.tz.zone(name) ?? []);
  const bundle = { version: moment.tz.dataVersion, zones: unpackedZones, links: [] };
  const { version, zones, links } = moment.tz.filterLinkPack(bundle, START_YEAR, END_YEAR);
  return [
    `// The IANA time zone rules from ${START_YEAR} to ${END_YEAR}. Written by npm run generate.`,
    `export const TIME_ZONE_DATA = ${JSON.stringify({ version, zones, links }, null, 2)};\n`,
  ].join('\n');
}
