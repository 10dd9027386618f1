import { writeFileSync } from 'node:fs';

import type { PopulationDataset } from '@/models/population';
import { roundTo } from '@/utils/numbers';

import {
  countryPopulations,
  credits,
  factbook,
  penguins,
  unemploymentRates,
  weather,
} from './datasetSources';

// The weather was measured in whole °F and hundredths of an inch, so those are its true steps.
const FAHRENHEIT = 5 / 9;
const HUNDREDTH_INCH = 0.254;
const YES_NO = { shape: 'binary', step: 1, binStart: -0.5, binWidth: 1 } as const;

const ofSpecies = (species: string): typeof penguins => penguins.filter(({ Species }) => Species === species);

const populations: PopulationDataset[] = [
  {
    id: 'seattle-rainfall',
    name: 'Rainfall on wet days in Seattle',
    shape: 'right',
    unit: 'mm',
    members: 'days',
    ...credits.noaa,
    step: HUNDREDTH_INCH,
    binStart: HUNDREDTH_INCH / 2,
    binWidth: 2.54,
    values: weather('Seattle', 'precipitation').filter((mm) => mm > 0),
  },
  {
    id: 'county-unemployment',
    name: 'Unemployment rate by US county',
    shape: 'right',
    unit: '%',
    members: 'counties',
    ...credits.bls,
    step: 0.1,
    binStart: 0.95,
    binWidth: 1,
    values: unemploymentRates.map((rate) => roundTo(rate * 100, 1)),
  },
  {
    id: 'country-population',
    name: 'Population by country',
    shape: 'right',
    unit: 'million people',
    members: 'countries',
    ...credits.gapminder,
    step: 0.01,
    binStart: 0,
    binWidth: 50,
    values: countryPopulations.map((people) => roundTo(people / 1e6, 2)),
  },
  {
    id: 'seattle-autumn-lows',
    name: 'Autumn night lows in Seattle',
    shape: 'left',
    unit: '°C',
    members: 'nights',
    ...credits.noaa,
    step: FAHRENHEIT,
    binStart: -9.5 * FAHRENHEIT,
    binWidth: 4 * FAHRENHEIT,
    values: weather('Seattle', 'temp_min', 9, 11),
  },
  {
    id: 'life-expectancy',
    name: 'Life expectancy by country or territory',
    shape: 'left',
    unit: 'years',
    members: 'places',
    ...credits.factbook,
    step: 0.01,
    binStart: 48,
    binWidth: 3,
    values: factbook('Life expectancy at birth', 'total population', /^\s*([\d.]+)/),
  },
  {
    id: 'drinking-water',
    name: 'Access to improved drinking water by country or territory',
    shape: 'left',
    unit: '% of people',
    members: 'places',
    ...credits.factbook,
    step: 0.1,
    binStart: 30.05,
    binWidth: 5,
    values: factbook('Drinking water source', 'improved', /total: ([\d.]+)%/),
  },
  {
    id: 'adelie-flippers',
    name: 'Adélie penguin flipper length',
    shape: 'symmetric',
    unit: 'mm',
    members: 'penguins',
    ...credits.palmer,
    step: 1,
    binStart: 167.5,
    binWidth: 5,
    values: ofSpecies('Adelie').flatMap((bird) => bird['Flipper Length (mm)'] ?? []),
  },
  {
    id: 'penguin-beaks',
    name: 'Penguin beak length (three species)',
    shape: 'symmetric',
    unit: 'mm',
    members: 'penguins',
    ...credits.palmer,
    step: 0.1,
    binStart: 31.95,
    binWidth: 3,
    values: penguins.flatMap((bird) => bird['Beak Length (mm)'] ?? []),
  },
  {
    id: 'seattle-summer-highs',
    name: 'Summer daytime highs in Seattle',
    shape: 'symmetric',
    unit: '°C',
    members: 'days',
    ...credits.noaa,
    step: FAHRENHEIT,
    binStart: 20.5 * FAHRENHEIT,
    binWidth: 4 * FAHRENHEIT,
    values: weather('Seattle', 'temp_max', 6, 8),
  },
  {
    id: 'penguin-female',
    name: 'Penguin is female',
    unit: '1 = female',
    members: 'penguins',
    ...credits.palmer,
    ...YES_NO,
    values: penguins
      .filter(({ Sex }) => Sex === 'MALE' || Sex === 'FEMALE')
      .map(({ Sex }) => Number(Sex === 'FEMALE')),
  },
  {
    id: 'new-york-wet-day',
    name: 'Wet day in New York',
    unit: '1 = at least 1 mm',
    members: 'days',
    ...credits.noaa,
    ...YES_NO,
    values: weather('New York', 'precipitation').map((mm) => Number(mm >= 1)),
  },
  {
    id: 'seattle-frost',
    name: 'Freezing night in Seattle',
    unit: '1 = below 0 °C',
    members: 'nights',
    ...credits.noaa,
    ...YES_NO,
    values: weather('Seattle', 'temp_min').map((celsius) => Number(celsius < 0)),
  },
];

// Flippers of 200 to 235 mm and masses of 3.5 to 6.5 kg fill the canvas. A linear rescale leaves r unchanged.
const toCanvas = (value: number, min: number, max: number): number =>
  roundTo((100 * (value - min)) / (max - min), 2);
const gentoo = {
  name: 'Gentoo penguin flipper length and body mass',
  ...credits.palmer,
  points: ofSpecies('Gentoo').flatMap(({ 'Flipper Length (mm)': flipper, 'Body Mass (g)': mass }) =>
    flipper && mass ? [{ x: toCanvas(flipper, 200, 235), y: toCanvas(mass, 3500, 6500) }] : [],
  ),
};

writeFileSync(
  'src/config/populations.json',
  `[\n${populations.map((each) => JSON.stringify(each)).join(',\n')}\n]\n`,
);
writeFileSync('src/config/gentoo.json', `${JSON.stringify(gentoo)}\n`);
