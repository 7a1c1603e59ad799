import { foldText } from './foldText';

describe('foldText', () => {
  it.each([
    ['Paper MOONS', 'paper moons'],
    ['Café Über', 'cafe uber'],
    ['Cafe\u0301', 'cafe'],
    ['Straße STRAẞE', 'strasse strasse'],
    ['Søren Łódź Æther', 'soren lodz aether'],
    ['İSTANBUL ışık', 'istanbul isik'],
    ['Đường', 'duong'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['Ёлка', 'елка'],
    ['ＭＩＸ　１２', 'mix 12'],
    ['ｶﾞﾗｽ', 'ガラス'],
    ['Don’t “Go”', 'don\'t "go"'],
    ['Don´t', "don't"],
    ['حُبّ', 'حب'],
    ['❤\uFE0F', '❤'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  it.each([
    ['が', 'か'],
    ['パン', 'バン'],
    ['강', '가'],
    ['काम', 'कम'],
    ['ข้าว', 'ขาว'],
  ])('keeps %s distinct from %s', (text, otherText) => {
    expect(foldText(text)).not.toContain(foldText(otherText));
  });
});
