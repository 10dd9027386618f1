import * as fc from 'fast-check';

import { DEFAULT_COVERAGE } from '@/models/coverage';
import { nameProblem } from '@/models/names';
import { NameTakenError } from '@/services/namedCollection';
import { createStorage } from '@/services/storage';
import { StorageFullError } from '@/services/storedValue';

import format1 from '../fixtures/storedFormat1.json';
import { memoryStore } from '../support/memoryStore';
import { fullPlot, guessRecord, many, plotRecord } from '../support/records';

function open(values = {}) {
  const store = memoryStore(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    ),
  );
  const onSetAside = jest.fn();
  return {
    store,
    onSetAside,
    stored: (key) => JSON.parse(store.items.get(key)),
    restart: () => createStorage(store, onSetAside),
    ...createStorage(store, onSetAside),
  };
}
const namesOf = (records) => records.map(({ name }) => name);

test('data in the first format opens whole', async () => {
  const { plots, presets, guesses, settings } = open(format1);
  expect({
    plots: await plots.list(),
    presets: await presets.list(),
    guesses: await guesses.list(),
    settings: await settings.read(),
  }).toEqual(format1);
});

describe('names', () => {
  test('have 1 to 40 characters, an emoji counting as one', () => {
    expect(['', 'a', '📈'.repeat(40), 'a'.repeat(41)].map((name) => Boolean(nameProblem(name)))).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });

  test.each(['demo é', 'DEMO  É', 'Demo e\u0301'])('%j is a duplicate of "Demo é"', async (name) => {
    const { plots } = open({ plots: [plotRecord('Demo é')] });
    await expect(plots.save(plotRecord(name), false)).rejects.toBeInstanceOf(NameTakenError);
  });

  test('the curly apostrophe that an iPhone types is the same as a straight one', async () => {
    const { plots } = open({ plots: [plotRecord("Monday's")] });
    await expect(plots.save(plotRecord('Monday’s'), false)).rejects.toBeInstanceOf(NameTakenError);
  });

  test('overwriting keeps the id and the date of creation', async () => {
    const { plots } = open({ plots: [plotRecord('A')] });
    const later = { points: [], updatedAt: '2027-02-01T00:00:00.000Z' };
    expect(await plots.save(plotRecord('a', { ...later, createdAt: later.updatedAt }), true)).toEqual([
      plotRecord('a', { ...later, id: 'id-A' }),
    ]);
  });

  test('an overwritten preset takes the new date, since it has no other', async () => {
    const preset = (id, createdAt) => ({
      id,
      name: 'A',
      createdAt,
      module: 'coverage',
      params: DEFAULT_COVERAGE,
    });
    const { presets } = open({ presets: [preset('old', '2027-01-01T00:00:00.000Z')] });
    expect(await presets.save(preset('new', '2027-02-01T00:00:00.000Z'), true)).toEqual([
      preset('old', '2027-02-01T00:00:00.000Z'),
    ]);
  });

  test('renaming onto another name asks first, and changing its own case does not', async () => {
    const { plots } = open({ plots: [plotRecord('A'), plotRecord('B')] });
    await expect(plots.rename('id-A', 'b', false)).rejects.toBeInstanceOf(NameTakenError);
    expect(namesOf(await plots.rename('id-A', 'a', false))).toEqual(['a', 'B']);
    expect(await plots.rename('id-A', 'b', true)).toEqual([plotRecord('b', { id: 'id-A' })]);
  });

  test('presets of different modules may share a name', async () => {
    const [means, proportions] = format1.presets;
    expect(
      await open({ presets: [means] }).presets.save({ ...proportions, name: means.name }, false),
    ).toHaveLength(2);
  });
});

describe('damage', () => {
  test('a failed read fails the save, and the retry keeps the earlier plots', async () => {
    const { store, plots } = open({ plots: [plotRecord('A')] });
    store.fails = (call) => call === 'getItem';
    await expect(plots.save(plotRecord('B'), false)).rejects.toThrow();
    store.fails = () => false;
    expect(namesOf(await plots.save(plotRecord('B'), false))).toEqual(['A', 'B']);
  });

  test.each(['[{"id":"x","na', '{"not":"a list"}', 'null', ''])(
    '%j is copied aside, and reported once',
    async (text) => {
      const { store, plots, restart, onSetAside } = open({ plots: text });
      expect(await plots.list()).toEqual([]);
      expect(namesOf(await restart().plots.save(plotRecord('A'), false))).toEqual(['A']);
      expect(store.items.get('plots.unreadable.1')).toBe(text);
      expect(onSetAside.mock.calls).toEqual([['plots']]);
    },
  );

  test('unreadable text stays where it is until its copy is made, and an earlier copy survives', async () => {
    const { store, plots } = open({ plots: 'second', 'plots.unreadable.1': 'first' });
    store.fails = (call, key) => call === 'setItem' && key !== 'plots';
    await expect(plots.save(plotRecord('A'), false)).rejects.toThrow();
    expect(store.items.get('plots')).toBe('second');
    store.fails = () => false;
    await plots.list();
    expect([1, 2].map((copy) => store.items.get(`plots.unreadable.${copy}`))).toEqual(['first', 'second']);
  });

  test('bad records are hidden and kept, and unknown fields survive a rename', async () => {
    const bad = [
      null,
      7,
      { id: 'id-A' },
      plotRecord('Off', { points: [{ x: 101, y: 0 }] }),
      plotRecord('Undated', { updatedAt: 'soon' }),
    ];
    const { plots, stored } = open({ plots: [...bad, plotRecord('A'), plotRecord('B', { colour: 'red' })] });
    expect(namesOf(await plots.list())).toEqual(['A', 'B']);
    await plots.remove('id-A');
    await plots.rename('id-B', 'C', false);
    expect(stored('plots')).toEqual([...bad, plotRecord('C', { id: 'id-B', colour: 'red' })]);
  });

  test('a preset of an unknown module, dataset or range is hidden', async () => {
    const [good] = format1.presets;
    const unknown = [
      { module: 'anova' },
      { params: { ...good.params, datasetId: 'gone' } },
      { params: { ...good.params, n: 2.5 } },
    ];
    expect(
      await open({ presets: [...unknown.map((change) => ({ ...good, ...change })), good] }).presets.list(),
    ).toEqual([good]);
  });

  test('one bad setting falls back alone, and unknown ones are kept', async () => {
    const { settings, stored } = open({ settings: { theme: 'sepia', decimals: 2, future: true } });
    expect(await settings.read()).toEqual({ theme: 'system', animSpeed: 'normal', decimals: 2 });
    await settings.update({ animSpeed: 'slow' });
    expect(stored('settings')).toEqual({ theme: 'sepia', animSpeed: 'slow', decimals: 2, future: true });
  });
});

describe('limits', () => {
  test('300 full plots and 10,000 guesses fit', async () => {
    const { plots, guesses } = open({ plots: many(299, fullPlot), guesses: many(9999, guessRecord) });
    expect(await plots.save(fullPlot(299), false)).toHaveLength(300);
    expect(await guesses.add([guessRecord(9999)])).toHaveLength(10_000);
  });

  test('a write past the limit is refused, and deleting still works', async () => {
    const { plots } = open({ plots: many(420, fullPlot) });
    await expect(plots.save(fullPlot(420), false)).rejects.toBeInstanceOf(StorageFullError);
    expect(await plots.remove(fullPlot(0).id)).toHaveLength(419);
  });
});

test('no acknowledged change is lost, whatever fails and however the calls overlap', async () => {
  const name = fc.constantFrom('a', 'A', 'b', 'c', 'd');
  const step = fc.record({
    action: fc.constantFrom('save', 'save', 'rename', 'remove'),
    name,
    target: fc.nat(8),
    overwrite: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      fc.infiniteStream(fc.nat(4)),
      async (steps, dice) => {
        const { store, plots, restart } = open();
        store.fails = () => dice.next().value === 0;
        const recordFor = (index) =>
          plotRecord(steps[index].name, { id: `${index}`, points: [{ x: index, y: 0 }] });
        const results = await Promise.allSettled(
          steps.map(({ action, name: text, target, overwrite }, index) =>
            action === 'save'
              ? plots.save(recordFor(index), overwrite)
              : plots[action](`${target}`, text, overwrite),
          ),
        );

        let expected = [];
        steps.forEach(({ action, name: text, target }, index) => {
          if (results[index].status === 'rejected') return;
          const subject = expected.find(({ id }) => id === `${target}`);
          const namesake = expected.find((each) => each.name.toLowerCase() === text.toLowerCase());
          if (action === 'remove') expected = expected.filter((each) => each !== subject);
          else if (action === 'save' && namesake)
            Object.assign(namesake, recordFor(index), { id: namesake.id });
          else if (action === 'save') expected.push(recordFor(index));
          else if (subject) {
            expected = expected.filter((each) => each === subject || each !== namesake);
            subject.name = text;
          }
        });
        store.fails = () => false;
        expect(await restart().plots.list()).toEqual(expected);
      },
    ),
    { numRuns: 300 },
  );
});
