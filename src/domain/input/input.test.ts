import fc from 'fast-check';
import {formatDuration} from '../units/format';
import {parseClockTimeS, parseDecimal} from './numbers';
import {parseBirthYear, parseHeightCm, parseMaxHr, parseWeightKg} from './profileInput';
import {
  parseDistanceM,
  parseFinishTimeS,
  parsePaceSPerKm,
  parseTreadmillSpeedMps,
} from './runInput';
import {extractCodeDigits, parseEmail} from './signInInput';

describe('decimal numbers', () => {
  test.each(['68,5', '68.5', ' 68,5 ', '68.5 kg', '68,5KG', '６８．５'])(
    'weight %p is 68.5 kg',
    text => {
      expect(parseWeightKg(text).value).toBe(68.5);
    },
  );

  test.each(['', '5,2,5', '-5', '1e1', '0x10', '5 5', '5 mi', 'five'])(
    '%p is not a number of kilometres',
    text => {
      expect(parseDecimal(text, 'km')).toBeNull();
    },
  );

  test('a number with two decimals reads the same with a comma or a point', () => {
    fc.assert(
      fc.property(fc.nat(1e6), fc.constantFrom('.', ','), (hundredths, separator) => {
        expect(parseDecimal((hundredths / 100).toFixed(2).replace('.', separator))).toBe(
          hundredths / 100,
        );
      }),
      {seed: 1},
    );
  });

  test('arbitrary text never gives NaN', () => {
    fc.assert(
      fc.property(fc.string({unit: fc.constantFrom(...'0159.,: -ekm')}), text => {
        expect([parseDecimal(text, 'km'), parseClockTimeS(text)]).not.toContain(NaN);
      }),
      {seed: 1},
    );
  });
});

describe('profile', () => {
  test.each([
    ['height', parseHeightCm, 100, 230],
    ['weight', parseWeightKg, 30, 250],
    ['maximum heart rate', parseMaxHr, 120, 230],
    ['birth year', text => parseBirthYear(text, 2027), 1927, 2022],
  ])('%s is accepted exactly within its range', (_name, parse, min, max) => {
    expect([min - 1, min, max, max + 1].map(value => parse(String(value)).isValid)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('an error message names the allowed range', () => {
    expect(parseHeightCm('95').message).toContain('100 to 230 cm');
  });

  test('a blank maximum heart rate is null', () => {
    expect(parseMaxHr(' ')).toEqual({isValid: true, value: null});
  });
});

describe('distance', () => {
  test('5,25 km is 5,250 m', () => {
    expect(parseDistanceM('5,25', 'km').value).toBe(5250);
  });

  test('3.1 miles is 4,989 m', () => {
    expect(parseDistanceM('3.1', 'mi').value).toBeCloseTo(4989, 0);
  });

  test('5,2,5 gets a message with the valid range and an example', () => {
    expect(parseDistanceM('5,2,5', 'km').message).toBe(
      'Enter a distance from 0.1 to 100 km, like 5.25.',
    );
  });

  test('an error message names the range in miles', () => {
    expect(parseDistanceM('63', 'mi').message).toContain('0.07 to 62.13 mi');
  });
});

describe('pace and time', () => {
  test.each(['5:30', '5.30', '5,30', ' 5 30 ', '5\'30"', '05:30'])('pace %p is 330 s/km', text => {
    expect(parsePaceSPerKm(text, 'km').value).toBe(330);
  });

  test.each(['5.5', '5:60', '2:29', '15:01', ''])('pace %p is rejected', text => {
    expect(parsePaceSPerKm(text, 'km').isValid).toBe(false);
  });

  test('an error message names the range per mile', () => {
    expect(parsePaceSPerKm('3:00', 'mi').message).toContain('4:01 to 24:08 /mi');
  });

  test('the fastest pace per mile stays within the range per kilometre', () => {
    expect(parsePaceSPerKm('4:01', 'mi').value).toBe(150);
  });

  test.each([
    ['25:00', 5000, 1500],
    ['25', 5000, 1500],
    ['1:45:30', 21_097.5, 6330],
    ['3:45', 42_195, 13_500],
  ])('finish time %p for %d m is %d s', (text, distanceM, expectedS) => {
    expect(parseFinishTimeS(text, distanceM).value).toBe(expectedS);
  });

  test('a finish time faster than 2:30/km names the allowed times', () => {
    expect(parseFinishTimeS('10:00', 5000).message).toContain('12:30 to 1:15:00');
  });

  test('a formatted duration parses back to itself', () => {
    fc.assert(
      fc.property(fc.nat(200_000), durationS => {
        expect(parseClockTimeS(formatDuration(durationS))).toBe(durationS);
      }),
      {seed: 1},
    );
  });

  test('a treadmill speed of 10,8 km/h is 3 m/s', () => {
    expect(parseTreadmillSpeedMps('10,8 km/h', 'km').value).toBeCloseTo(3);
  });
});

describe('sign-in', () => {
  test('an email ignores case and surrounding spaces', () => {
    expect(parseEmail('  Runner@Example.COM ').value).toBe('runner@example.com');
  });

  test.each(['', 'runner', 'runner@example', 'a b@example.com', 'a@example..com'])(
    'email %p is rejected',
    text => {
      expect(parseEmail(text).isValid).toBe(false);
    },
  );

  test('a pasted code may contain spaces', () => {
    expect(extractCodeDigits(' 482 917\n')).toBe('482917');
  });
});
