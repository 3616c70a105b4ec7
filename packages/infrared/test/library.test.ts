import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createCodeLibrary,
  decodeForCodeSet,
  getCapabilities,
  getTestKeys,
  identifyFrame,
  isCodeSetOfType,
  listBrands,
  listCandidates,
  normalizeBrand,
  renderKey,
} from '../src';
import { buildNecTimings } from './support/signals';

const KEY_TYPES = ['tv', 'speaker', 'fan', 'light'] as const;
const LG_TV = 'keys:power=nec.04.08,volumeUp=02,volumeDown=03';

function renderTestKey(codeSet: string, step: 'power' | 'secondKey') {
  const key = getTestKeys(codeSet)[step];
  return key && `${step === 'secondKey' ? key : ''} ${renderKey(codeSet, key, 0)!.timings}`;
}

describe.each(KEY_TYPES)('the %s library', type => {
  const candidateLists = [...listBrands(type), 'No such brand'].map(brand =>
    listCandidates(type, brand),
  );
  const codeSets = new Set(
    candidateLists.flat().flatMap(({ codeSet, alternatives }) => [codeSet, ...alternatives]),
  );

  test('offers every brand five candidates with different power codes', () => {
    for (const candidates of candidateLists) {
      expect(new Set(candidates.map(({ codeSet }) => renderTestKey(codeSet, 'power'))).size).toBe(
        5,
      );
    }
  });

  test("gives a candidate's alternatives its power code", () => {
    for (const { codeSet, alternatives } of candidateLists.flat()) {
      expect(new Set([codeSet, ...alternatives].map(id => renderTestKey(id, 'power'))).size).toBe(
        1,
      );
    }
  });

  test('has only sets that can switch an appliance both on and off', () => {
    for (const codeSet of codeSets) {
      expect(codeSet).toMatch(/power=|powerOn=.*powerOff=|powerOff=.*speed=/);
    }
  });

  test('has only sets that decode each of their own keys', () => {
    for (const codeSet of codeSets) {
      for (const key of getCapabilities(codeSet)!.keys) {
        expect(decodeForCodeSet(codeSet, renderKey(codeSet, key, 1)!.timings)).toMatchObject({
          codeSet,
          key,
        });
      }
    }
  });

  test('lists each brand once', () => {
    const brands = listBrands(type).map(normalizeBrand);
    expect(new Set(brands).size).toBe(brands.length);
  });
});

describe('brands', () => {
  test.each([
    ['Harman Kardon', ' harman/kardon '],
    ['Harman Kardon', 'ＨＡＲＭＡＮ　ＫＡＲＤＯＮ'],
    ['Bowers & Wilkins', 'bowers and wilkins'],
    ['Onkyo', 'Onkyō'],
    ['Yamaha', 'Yamaja'],
    ['Edifier', 'Edifier R1280DB'],
    ['JBL', 'JBL Bar 5.1'],
  ])('%s can be typed as "%s"', (brand, typedBrand) => {
    expect(listCandidates('speaker', typedBrand)).toEqual(listCandidates('speaker', brand));
    expect(listCandidates('speaker', typedBrand)).not.toEqual(
      listCandidates('speaker', 'No such brand'),
    );
  });

  test("a brand's own commonest set comes first", () => {
    expect(listCandidates('tv', 'Samsung')[0].codeSet).toMatch(/^keys:power=samsung\.707\.02,/);
  });

  test("a reseller's first candidate is its maker's", () => {
    expect(listCandidates('tv', 'Finlux')[0].codeSet).toMatch(/^keys:power=rc5\.01\.0c,/);
  });

  test("a store brand gets the sets of its market's other store brands", () => {
    const [{ codeSet }] = listCandidates('tv', 'Soniq');
    const listCodeSets = brand => listCandidates('tv', brand).map(candidate => candidate.codeSet);
    expect(listCodeSets('Veon')).toContain(codeSet);
    expect(listCodeSets('No such brand')).not.toContain(codeSet);
  });
});

describe('one press', () => {
  test('of power finds a set with the right volume key', () => {
    const [match] = identifyFrame('tv', buildNecTimings('20df10ef'));
    expect(match).toMatchObject({ protocol: 'nec', key: 'power' });
    expect(renderKey(match.codeSet, 'volumeUp', 0)!.timings).toEqual(buildNecTimings('20df40bf'));
  });

  test("prefers the named brand's set among those with the same power and volume keys", () => {
    const [match] = identifyFrame('tv', buildNecTimings('20df10ef'), 'Vizio');
    expect(renderKey(match.codeSet, 'input', 0)!.timings).toEqual(buildNecTimings('20dff40b'));
  });

  test('at an unknown address gets a known keypad layout at that address', () => {
    const [match] = identifyFrame('tv', renderKey('keys:power=rc5.1e.0c', 'power', 0)!.timings);
    expect(match.codeSet).toMatch(/^keys:power=rc5\.1e\.0c,volumeUp=10,/);
  });

  test("of an unknown key at a known address gets that address's set, with the key as power", () => {
    const [match] = identifyFrame(
      'tv',
      renderKey('keys:power=samsung.707.f1', 'power', 0)!.timings,
    );
    expect(match.codeSet).toMatch(/^keys:power=samsung\.707\.f1,volumeUp=07,/);
  });

  test('of a known volume key is not taken for power', () => {
    const matches = identifyFrame(
      'tv',
      renderKey('keys:volumeUp=samsung.707.07', 'volumeUp', 0)!.timings,
    );
    expect(matches[0].key).toBe('volumeUp');
    expect(matches.map(match => match.key)).not.toContain('power');
  });

  test('offers a set without a second key after those that can be tested', () => {
    const matches = identifyFrame('light', buildNecTimings('00ff629d'), 'QTX');
    expect(getTestKeys(matches[0].codeSet).secondKey).toBe('brightnessDown');
  });

  test("of another type's remote finds nothing", () => {
    expect(identifyFrame('fan', renderKey('keys:power=sony12.01.15', 'power', 0)!.timings)).toEqual(
      [],
    );
  });
});

describe('code set ids', () => {
  test('need no table entry to give their keys', () => {
    expect(getCapabilities('keys:powerOn=nec.77.01,mute=sony12.02.14')).toEqual({
      keys: ['powerOn', 'mute'],
      ac: null,
    });
  });

  test('render nothing for a key that they lack', () => {
    expect(renderKey(LG_TV, 'mute', 0)).toBeNull();
  });

  test('of keys do not suit an air conditioner', () => {
    expect([isCodeSetOfType(LG_TV, 'tv'), isCodeSetOfType(LG_TV, 'ac')]).toEqual([true, false]);
  });

  test.each([
    '',
    'keys:',
    'keys:power=08',
    'keys:power=nec.100.08',
    'keys:power=nec.04.100',
    'keys:power=other.04.08',
    'keys:constructor=nec.04.08',
    'keys:power=nec.04.08,power=09',
    'keys:power=nec.04.08,',
    'keys:power=grundig.00.1ff',
  ])('reject "%s"', codeSet => {
    expect(getCapabilities(codeSet)).toBeNull();
  });

  test('with a random edit are either rejected or render every key', () => {
    fc.assert(
      fc.property(fc.nat(LG_TV.length), fc.string({ maxLength: 2 }), (index, text) => {
        const codeSet = LG_TV.slice(0, index) + text + LG_TV.slice(index + 1);
        return (getCapabilities(codeSet)?.keys ?? []).every(key => renderKey(codeSet, key, 0));
      }),
      { numRuns: 1000 },
    );
  });
});

describe('an imported set', () => {
  test('joins the candidates of a brand that already has five', () => {
    const codeSet = 'keys:power=nec.77.e1,volumeUp=e2';
    const library = createCodeLibrary([{ type: 'speaker', brand: 'philips', codeSet }]);
    expect(
      library.listCandidates('speaker', 'Philips').map(candidate => candidate.codeSet),
    ).toContain(codeSet);
  });

  test("of an air conditioner is its brand's first candidate", () => {
    const [{ codeSet }] = listCandidates('ac', 'Daikin');
    const library = createCodeLibrary([{ type: 'ac', brand: 'Acme', codeSet }]);
    expect(library.listCandidates('ac', 'ACME')[0].codeSet).toBe(codeSet);
  });
});
