import { describe, expect, it } from 'vitest';
import { listAcBrands, listAcCandidates, renderAc } from '../../src/ac';
import { BRAND_FORMATS } from '../../src/ac/brand-formats';
import {
  COMMON_FORMATS,
  MANUFACTURER_FORMATS,
  OTHER_RESOLD_FORMATS,
  PRESUMED_BRANDS,
} from '../../src/ac/manufacturers';
import { normalizeBrand } from '../../src/brands';
import { BUNDLED_SETS, COOL_24, FORMAT_SETS, WAS_OFF } from './support';

function listFirstProtocols(brand) {
  return listAcCandidates(brand)
    .slice(0, 5)
    .map(candidate => candidate.protocol);
}

describe('the brand tables', () => {
  it('name only formats that can be sent', () => {
    const known = FORMAT_SETS.map(set => set.formatId);
    const named = [
      ...Object.values(BRAND_FORMATS),
      ...MANUFACTURER_FORMATS,
      Object.keys(PRESUMED_BRANDS),
      COMMON_FORMATS,
      OTHER_RESOLD_FORMATS,
    ];
    expect(named.flat().filter(formatId => !known.includes(formatId))).toEqual([]);
  });

  it('list each brand once', () => {
    expect(new Set(listAcBrands().map(normalizeBrand)).size).toBe(listAcBrands().length);
  });
});

describe('listAcCandidates', () => {
  it('begins with five different power-on frames for every brand', () => {
    for (const brand of listAcBrands()) {
      const frames = listAcCandidates(brand)
        .slice(0, 5)
        .map(({ codeSet }) => renderAc(codeSet, COOL_24, WAS_OFF).timings.join());
      expect(new Set(frames).size, brand).toBe(5);
    }
  });

  it('offers every bundled code set once', () => {
    const codeSets = listAcCandidates('Gree').map(candidate => candidate.codeSet);
    expect(codeSets.toSorted()).toEqual(BUNDLED_SETS.map(set => set.codeSet).toSorted());
  });

  it.each(['Unheard Of', '', '__proto__'])('offers the commonest protocols for "%s"', brand => {
    expect(listFirstProtocols(brand)).toEqual(['coolix', 'gree', 'tcl', 'electra', 'midea']);
  });

  it('offers the protocol of a reseller before the commonest', () => {
    expect(listFirstProtocols('Tristar')).toEqual(['chigo', 'coolix', 'gree', 'tcl', 'electra']);
  });

  it("offers a brand's known protocols before the presumed ones", () => {
    expect(listFirstProtocols('York').slice(0, 3)).toEqual(['hisense-168', 'york', 'daikin-64']);
  });

  it.each([
    ['  DAIKIN ', 'Daikin'],
    ['LG Artcool', 'LG'],
    ['delonghi', "De'Longhi"],
    ['Panasonik', 'Panasonic'],
    ['Hitchi', 'Hitachi'],
    ['Toshibba', 'Toshiba'],
    ['Mitsubishi Heavy SRK35', 'Mitsubishi Heavy'],
  ])('takes "%s" for %s', (typed, brand) => {
    expect(listFirstProtocols(typed)).toEqual(listFirstProtocols(brand));
  });
});
