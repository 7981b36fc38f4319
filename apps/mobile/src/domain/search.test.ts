import { joinSearchKeys, matchesAllTerms, splitQuery } from './search';

const isMatch = (query: string, ...texts: string[]) =>
  matchesAllTerms(splitQuery(query), [joinSearchKeys(texts)]);

describe('search', () => {
  it.each([
    ['doner', 'Döner'],
    ['DÖNER', 'Döner'],
    ['doener', 'Döner'],
    ['lodz', 'Łódź'],
    ['muenster', 'Münster'],
    ['munster', 'Münster'],
    ['istanbul', 'İstanbul'],
    ['ıstanbul', 'İstanbul'],
    [' graz ', 'Graz'],
    ['Villeneuve d’Ascq', "Villeneuve-d'Ascq"],
    ['strasse', 'Straße'],
    ['smorrebrod', 'Smørrebrød'],
    ['σουβλακι', 'Σουβλάκι'],
    ['ΓΥΡΟΣ', 'Γύρος'],
    ['баница', 'Баница'],
    ['bus bao', 'Bao Bus'],
    ['baobus', 'Bao Bus'],
    ['express', 'Pizza Express'],
  ])('matches %j with %j', (query, text) => {
    expect(isMatch(query, text)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(isMatch('bao pizza', 'Bao Bus')).toBe(false);
  });

  it('does not match across two texts', () => {
    expect(isMatch('baobus', 'Bao', 'Bus')).toBe(false);
  });
});
