import { mkdirSync, writeFileSync } from 'node:fs';
import { buildFakeMapLabels, buildFakeMapRoads } from './places/fakeMapFeatures.ts';
import { buildCities, buildDistricts, buildNeighbourhoods } from './places/gazetteer.ts';
import { buildBorder, buildCoastline } from './places/outlines.ts';
import { installSources, readSettlements } from './places/sources.ts';

function writeJson(relativePath: string, value: unknown): void {
  const url = new URL(relativePath, import.meta.url);
  const json = `${JSON.stringify(value)}\n`;
  mkdirSync(new URL('.', url), { recursive: true });
  writeFileSync(url, json);
  console.log(`${relativePath}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}

installSources();
const settlements = readSettlements();
const cities = buildCities(settlements);
const districts = buildDistricts(settlements, cities);
const { localities, namesByDistrict } = buildNeighbourhoods(settlements, districts);
const border = buildBorder();

writeJson('../data/cities.json', cities);
writeJson('../data/districts.json', districts);
writeJson('../data/localities.json', localities);
writeJson('../data/neighbourhoods.json', namesByDistrict);
writeJson('../data/border.json', border);
writeJson('../../dev/map/outlines.json', {
  coastline: buildCoastline().map((ring) => ring.flat()),
  border: border.flat(),
  roads: buildFakeMapRoads(districts, localities),
});
writeJson('../../dev/map/labels.json', buildFakeMapLabels(cities, districts, localities));
